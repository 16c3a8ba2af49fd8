import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/confirm-sheet';
import { Sheet } from '../../components/sheet';
import { TaskProgress } from '../../components/task-progress';
import type { ExportKind, ExportState } from '../../hooks/use-export';

interface ExportSheetProps {
  state: ExportState;
  onRetry: (kind: ExportKind) => Promise<void>;
  onDismiss: () => void;
}

export function ExportSheet({ state, onRetry, onDismiss }: ExportSheetProps): ReactElement | null {
  if (state.status === 'idle') return null;
  if (state.status === 'failed') {
    return (
      <ConfirmSheet
        isVisible
        title="Couldn't export"
        message="Your data is still on this phone. Check that there's free space, then try again."
        confirmLabel="Try again"
        variant="primary"
        onConfirm={() => onRetry(state.kind)}
        onCancel={onDismiss}
      />
    );
  }
  // The sheet stays open until the file is whole, so that no data is edited halfway through it.
  const isWritten = state.progress === 1;
  const title = `Preparing your ${state.kind}`;
  return (
    <Sheet isVisible title={title} hasCloseButton={false} onClose={() => isWritten && onDismiss()}>
      <TaskProgress
        label={title}
        progress={state.progress}
        message="Next, you choose where to keep it."
      />
    </Sheet>
  );
}
