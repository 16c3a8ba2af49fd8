import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/**
 * A query that runs only while its screen is visible. A write while the screen is hidden marks it
 * stale, and it runs once when the screen returns.
 */
export function useFocusedQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> {
  const isFocused = useIsFocused();
  return useQuery({ queryKey, queryFn, subscribed: isFocused, placeholderData: keepPreviousData });
}
