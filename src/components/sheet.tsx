import { useIsFocused } from 'expo-router';
import { createContext, type ReactElement, use, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { SheetHostContext } from './sheet-host';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';
import { useBackHandler } from './use-back-handler';

/** Lets a sheet that was opened from inside another sheet hide together with it. */
const IsParentActiveContext = createContext(true);

interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/**
 * A black bottom sheet. Sheets stack in opening order, wherever they are declared. The content
 * renders in `SheetHost`, so it reads the root layout's contexts and not those of its screen.
 */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement | null {
  return isVisible ? <OpenSheet {...panelProps} /> : null;
}

function OpenSheet(panelProps: SheetPanelProps): null {
  const id = useId();
  const setSheet = use(SheetHostContext);
  const isParentActive = use(IsParentActiveContext);
  const isActive = useIsFocused() && isParentActive;
  useBackHandler(isActive, panelProps.onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setSheet(id, null);
  }, [id, setSheet]);

  useLayoutEffect(() => {
    const element = (
      <IsParentActiveContext value={isActive}>
        <SheetPanel {...panelProps} />
      </IsParentActiveContext>
    );
    setSheet(id, { element, isActive });
  }, [id, isActive, panelProps, setSheet]);

  return null;
}
