import { useQuery } from '@tanstack/react-query';

import type { SessionType } from '../domain/sessions/session';
import { SECOND_MS } from '../domain/time/units';
import type { Readiness } from '../services/readiness-service';
import { useServices } from './use-services';

export type { AlarmRisk } from '../services/readiness-service';

/** Connecting a charger raises no event here, so a low battery is polled. */
const LOW_BATTERY_POLL_MS = 5 * SECOND_MS;

/** What could keep an alarm from ringing, or undefined until the OS has answered. */
export function useReadiness(sessionType?: SessionType): Readiness | undefined {
  const { readiness } = useServices();
  return useQuery({
    queryKey: ['readiness', sessionType],
    queryFn: () => readiness.getReadiness(sessionType),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.risks.includes('lowBattery') && LOW_BATTERY_POLL_MS,
  }).data;
}
