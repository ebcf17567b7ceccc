import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** Loads a server list. `getPage(cursor)` resolves to `{ items, nextCursor }`. */
export function usePagedQuery(queryKey, getPage, options) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { query, items };
}
