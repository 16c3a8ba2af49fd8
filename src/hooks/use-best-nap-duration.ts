import { useFocusedQuery } from './use-focused-query';
import { useServices } from './use-services';

/** The planned duration that the user rates highest, in minutes; null until one is known. */
export function useBestNapDuration(): number | null {
  const { insights } = useServices();
  return useFocusedQuery(['bestNapDuration'], insights.getBestNapDurationMin).data ?? null;
}
