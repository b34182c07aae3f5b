import { useInfiniteQuery } from '@tanstack/react-query';
import { useOnline } from './useOnline';

// A row that moved between two requests can arrive on both pages.
function flatten({ pages }) {
  const seen = new Set();
  const items = pages
    .flatMap((page) => page.items)
    .filter(({ id }) => id === undefined || (!seen.has(id) && seen.add(id)));
  return { ...pages[0], items, firstPage: pages[0] };
}

/**
 * A list that the server pages as `{ items, nextCursor }`. `data` is the first
 * page's body with the items of all pages; its `firstPage` stays the same object
 * as more arrive. `keepPrevious` keeps the last rows on screen while a changed key
 * loads: always if `true`, or if as a function it accepts their key.
 */
export function usePagedQuery({ fetchPage, keepPrevious, ...options }) {
  // Offline the last rows would stay for good, as if they were the new key's.
  const isOnline = useOnline();
  const previousRows = (data, query) =>
    query && (keepPrevious === true || keepPrevious(query.queryKey))
      ? data
      : undefined;
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPrevious && isOnline ? previousRows : undefined,
    select: flatten,
    ...options,
  });
}
