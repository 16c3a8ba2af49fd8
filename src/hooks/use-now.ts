import { useEffect, useState } from 'react';

import { type Instant, MINUTE_MS } from '../domain/time/units';
import { useServices } from './use-services';

/**
 * The current time, rounded down to a whole number of `intervalMs` from `originAt`. The component
 * renders once per interval, and only while the app is in the foreground.
 */
export function useNow(intervalMs = MINUTE_MS, originAt: Instant = 0): Instant {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => roundDown(clock.getNow(), intervalMs, originAt));

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;
    function updateNow(): void {
      cancelTimer?.();
      if (!lifecycle.isInForeground()) return;
      const exactNow = clock.getNow();
      const roundedNow = roundDown(exactNow, intervalMs, originAt);
      setNow(roundedNow);
      cancelTimer = clock.setTimer(updateNow, roundedNow + intervalMs - exactNow);
    }
    updateNow();
    const unsubscribe = lifecycle.subscribe(updateNow);
    return () => {
      cancelTimer?.();
      unsubscribe();
    };
  }, [clock, intervalMs, lifecycle, originAt]);

  return now;
}

function roundDown(instant: Instant, intervalMs: number, originAt: Instant): Instant {
  return originAt + Math.floor((instant - originAt) / intervalMs) * intervalMs;
}
