import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { getNextCursor } from '../../services/api/httpClient';
import useServices from './useServices';

// Each search text has a cache entry, and none of them is needed offline.
const GC_TIME_MS = 5 * 60_000;

const flattenPages = ({ pages }) => pages.flatMap((page) => page.results);

/**
 * Pages through `fetchPage(httpClient, { ...params, cursor })`. `data` holds the loaded records,
 * and keeps those of the previous `queryKey` until the first page of a new one arrives.
 */
export default function usePagedQuery({ queryKey, fetchPage, params, enabled }) {
  const { httpClient } = useServices();

  return useInfiniteQuery({
    queryKey,
    enabled,
    queryFn: ({ pageParam }) => fetchPage(httpClient, { ...params, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: getNextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    gcTime: GC_TIME_MS,
  });
}
