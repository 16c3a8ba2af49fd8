import type { ReactElement } from 'react';

import { Banner } from '../../components/banner';
import type { Session } from '../../domain/sessions/session';
import { useReadiness } from '../../hooks/use-readiness';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { NO_SENSOR_MESSAGES } from '../shared/no-sensor-messages';

/** Banners for what limits the running session: no motion sensor, or no alarm held by the OS. */
export function SessionNotice({ session }: { session: Session }): ReactElement | null {
  const readiness = useReadiness();
  const hasSchedulingFailed = useRuntimeState((state) => state.hasSchedulingFailed);
  if (!readiness) return null;

  const isAlarmBlocked = hasSchedulingFailed || !readiness.isPermissionGranted;
  return (
    <>
      {!readiness.isSensorAvailable && (
        <Banner tone="session" message={NO_SENSOR_MESSAGES[session.type]} />
      )}
      {isAlarmBlocked && session.alarmAt !== null && (
        <Banner
          tone="session"
          icon="bell-off"
          message="Keep the app open. The alarm can't ring while it's closed."
        />
      )}
    </>
  );
}
