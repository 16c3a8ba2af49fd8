import { useState } from 'react';

import type { Instant } from '../../domain/time/units';
import { useNow } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-services';

/**
 * The time against which a setup screen validates. It advances each minute, and `refreshNow` makes
 * it exact after a pick or on Start, since the limit of 5 min applies to the second.
 */
export function useSetupNow(): { now: Instant; refreshNow: () => Instant } {
  const { clock } = useServices();
  const minuteStartedAt = useNow();
  const [refreshed, setRefreshed] = useState({ minuteStartedAt, now: minuteStartedAt });

  function refreshNow(): Instant {
    const now = clock.getNow();
    setRefreshed({ minuteStartedAt, now });
    return now;
  }

  const isRefreshCurrent = refreshed.minuteStartedAt === minuteStartedAt;
  return { now: isRefreshCurrent ? refreshed.now : minuteStartedAt, refreshNow };
}
