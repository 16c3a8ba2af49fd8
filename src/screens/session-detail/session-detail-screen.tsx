import { Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { BackHeader, navigateBack } from '../../components/back-header';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { SESSION_TYPE_NAMES } from '../../domain/history/describe-session';
import type { SessionDetail } from '../../domain/history/history';
import { getSessionZone } from '../../domain/time/session-zone';
import { showToast } from '../../hooks/show-toast';
import { type Save, useSave } from '../../hooks/use-save';
import { useServices } from '../../hooks/use-services';
import { useSessionClock } from '../../hooks/use-session-clock';
import { SessionLoader } from '../shared/session-loader';
import { SessionSummary } from './session-summary';

/** From iOS 26, a swipe anywhere goes back, which would take over a drag across the chart. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function SessionDetailScreen(): ReactElement {
  const { history } = useServices();
  const [isDeleted, setIsDeleted] = useState(false);
  const deletion = useSave(history.deleteSession, {
    onSuccess() {
      setIsDeleted(true);
      showToast('Session deleted');
      navigateBack();
    },
  });
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SessionLoader
        isAbsenceExpected={isDeleted}
        renderSession={(detail) => <LoadedSession detail={detail} deletion={deletion} />}
      />
    </>
  );
}

function LoadedSession({
  detail,
  deletion,
}: {
  detail: SessionDetail;
  deletion: Save<string>;
}): ReactElement {
  const { session } = detail;
  const { formatDate } = useSessionClock(getSessionZone(session));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <Screen
      header={
        <BackHeader
          title={`${SESSION_TYPE_NAMES[session.type]} · ${formatDate(session.endedAt)}`}
          action={
            <IconButton
              icon="trash-2"
              label="Delete session"
              onPress={() => setIsConfirmingDelete(true)}
            />
          }
        />
      }
    >
      <SessionSummary {...detail} />
      <ConfirmSheet
        isVisible={isConfirmingDelete}
        title={`Delete this ${session.type}?`}
        message="It will be removed from History and Insights. This can't be undone."
        confirmLabel="Delete"
        isLoading={deletion.isSaving}
        onConfirm={() => deletion.save(session.id)}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}
