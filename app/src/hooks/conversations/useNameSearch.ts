import { useDeferredValue, useMemo } from 'react';
import { nameSearch } from '@/utils/nameSearch';

/** The items whose names match. Typing comes first: in a long list the matches follow a moment later. */
export function useNameSearch<Item>(items: Item[], nameOf: (item: Item) => string, query: string): Item[] {
  const search = useMemo(() => nameSearch(items, nameOf), [items, nameOf]);
  const settledQuery = useDeferredValue(query);
  return useMemo(() => search(settledQuery), [search, settledQuery]);
}
