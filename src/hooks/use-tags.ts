import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TagWithUsage } from '../domain/tags/tag';
import { useServices } from './use-services';

/** Every tag, most used first. */
export function useTags(): UseQueryResult<TagWithUsage[]> {
  const { tags } = useServices();
  return useQuery({ queryKey: ['tags'], queryFn: tags.listTags });
}
