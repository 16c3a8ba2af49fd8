import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/confirm-sheet';
import type { SessionType } from '../../domain/sessions/session';
import { useServices } from '../../hooks/use-services';

export type SessionAction = 'cancel' | 'end' | 'restartDetection';

interface SessionConfirmationProps {
  action: SessionAction;
  sessionType: SessionType;
  onClose: () => void;
}

/** Asks before `action`, because a phone that lies in the bed gets touched by accident. */
export function SessionConfirmation({
  action,
  sessionType,
  onClose,
}: SessionConfirmationProps): ReactElement {
  const { session } = useServices();

  async function confirmAction(): Promise<void> {
    onClose();
    const completion = session[action]();
    if (action === 'cancel' && sessionType === 'night') router.navigate('/night');
    await completion;
  }

  return (
    <ConfirmSheet
      isVisible
      variant="session"
      cancelLabel="Keep sleeping"
      {...describeAction(action, sessionType)}
      onConfirm={confirmAction}
      onCancel={onClose}
    />
  );
}

function describeAction(
  action: SessionAction,
  sessionType: SessionType,
): { title: string; message: string; confirmLabel: string; cancelLabel?: string } {
  switch (action) {
    case 'cancel':
      return {
        title: `Cancel this ${sessionType}?`,
        message: "It won't be saved, and no alarm will ring for it.",
        confirmLabel: `Cancel ${sessionType}`,
      };
    case 'end':
      return {
        title: `End this ${sessionType}?`,
        message: "It's saved to your history, and no alarm will ring for it.",
        confirmLabel: `End ${sessionType}`,
      };
    case 'restartDetection':
      return {
        title: 'Discard your sleep so far?',
        message:
          "If you only woke for a while, there's no need: moving already counts as time awake.",
        confirmLabel: "I haven't slept yet",
        cancelLabel: 'Keep my sleep',
      };
  }
}
