import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/confirm-sheet';

interface DiscardSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  onDiscard: () => void;
  onCancel: () => void;
}

/** Asks before unsaved input is lost. */
export function DiscardSheet({
  message = "What you entered hasn't been saved.",
  onDiscard,
  ...sheetProps
}: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      {...sheetProps}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
    />
  );
}
