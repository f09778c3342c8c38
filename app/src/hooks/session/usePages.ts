import type { List } from '@bpc/protocol';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

export type Pages<Item> = InfiniteData<List<Item>>;

export const itemsOf = <Item>({ pages }: Pages<Item>): Item[] => pages.flatMap(({ items }) => items);

/** A list that comes a page at a time, kept for reading offline. News of a change fetches it again. */
export function usePages<Item>(
  queryKey: unknown[],
  fetchPage: (cursor: string | undefined) => Promise<List<Item>>,
  cursorOf: (last: Item) => string,
  select: (pages: Pages<Item>) => Item[] = itemsOf,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: ({ items, more }) => (more ? items.slice(-1).map(cursorOf)[0] : undefined),
    select,
    staleTime: Infinity,
    meta: { keep: true },
  });
}
