import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { DiscardSheet } from './discard-sheet';

/** Asks `title` before the screen closes with unsaved input. Returns the sheet to render. */
export function useDiscardGuard(hasUnsavedInput: boolean, title: string): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function discardInput(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <DiscardSheet
      isVisible={blockedAction !== null}
      title={title}
      onDiscard={discardInput}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
