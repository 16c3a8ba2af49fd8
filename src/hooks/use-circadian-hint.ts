import type { CircadianHint } from '../domain/insights/circadian-hint';
import { useFocusedQuery } from './use-focused-query';
import { useServices } from './use-services';

/** Null while it loads and when it is not due. */
export function useCircadianHint(): CircadianHint | null {
  const { insights } = useServices();
  return useFocusedQuery(['circadianHint'], insights.getCircadianHint).data ?? null;
}
