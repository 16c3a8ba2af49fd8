import type { UseQueryResult } from '@tanstack/react-query';

import type { InsightReport } from '../domain/insights/insights';
import { getLocalDate } from '../domain/time/local-time';
import { MINUTE_MS } from '../domain/time/units';
import { useFocusedQuery } from './use-focused-query';
import { useNow } from './use-now';
import { useServices } from './use-services';

/** Midnight falls on a quarter of an hour in every zone. */
const DATE_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

/** Recomputed at midnight, when the 7 and 30 day periods move. */
export function useInsights(): UseQueryResult<InsightReport> {
  const { insights } = useServices();
  const today = getLocalDate(useNow(DATE_CHECK_INTERVAL_MS));
  return useFocusedQuery(['insights', today], insights.getInsights);
}
