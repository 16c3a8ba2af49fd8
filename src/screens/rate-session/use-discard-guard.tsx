import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '../../components/confirm-sheet';

/** Asks before the screen closes with an unsaved note. Returns the sheet to render. */
export function useDiscardGuard(hasUnsavedNote: boolean): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedNote, ({ data }) => setBlockedAction(data.action));

  function discardNote(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Discard your note?"
      message="What you typed hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardNote}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
