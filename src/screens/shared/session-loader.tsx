import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BackHeader, navigateBack } from '../../components/back-header';
import { EmptyState } from '../../components/empty-state';
import { ErrorState } from '../../components/error-state';
import { LoadingState } from '../../components/loading-state';
import { Screen } from '../../components/screen';
import type { SessionDetail } from '../../domain/history/history';
import { useSessionDetail } from '../../hooks/use-history';

interface SessionLoaderProps {
  renderSession: (detail: SessionDetail) => ReactElement;
  /** True while the screen deletes its own session and closes. */
  isAbsenceExpected?: boolean;
}

/** Loads the session of the route's `id`, and renders its loading, error and not-found states. */
export function SessionLoader({
  renderSession,
  isAbsenceExpected = false,
}: SessionLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: detail, isPending, isError, refetch } = useSessionDetail(id);
  if (detail) return renderSession(detail);

  function renderState(): ReactElement | null {
    if (isAbsenceExpected) return null;
    if (isPending) return <LoadingState />;
    if (isError) return <ErrorState title="Couldn't load this session" onRetry={refetch} />;
    return (
      <EmptyState
        title="Session not found"
        message="It may have been deleted."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }

  return <Screen header={<BackHeader title="Session" />}>{renderState()}</Screen>;
}
