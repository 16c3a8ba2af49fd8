import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { useAnnouncement } from '../../components/use-announcement';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { useServices } from '../../hooks/use-services';

const EXPLANATIONS = {
  database: {
    title: "Couldn't open your data",
    message:
      'Nothing was deleted, and scheduled alarms will still ring. If your phone is full, free some space.',
  },
  render: {
    title: 'Something went wrong',
    message: 'Nothing was deleted, and your alarms will still ring.',
  },
};

interface RecoveryScreenProps {
  cause: keyof typeof EXPLANATIONS;
  onRetry: () => Promise<void>;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactElement {
  const { ringing } = useServices();
  const isRinging = useRuntimeState((state) => state.ring !== null);
  // Without the database, the app cannot tell whether the OS is ringing.
  const canStopAlarm = isRinging || cause === 'database';
  useAnnouncement(EXPLANATIONS[cause].title);

  return (
    <Screen
      footer={
        <>
          {canStopAlarm && (
            <Button label="Stop a ringing alarm" variant="secondary" onPress={ringing.stop} />
          )}
          <Button label="Try again" onPress={onRetry} />
        </>
      }
    >
      <EmptyState {...EXPLANATIONS[cause]} />
    </Screen>
  );
}

/** The router renders this in place of the root layout after a render error. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return <RecoveryScreen cause="render" onRetry={retry} />;
}
