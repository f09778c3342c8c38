import { useCallback, useEffect, useRef } from 'react';

/** What a list needs of a request that comes a page at a time. */
export interface PagedRequest<Item = unknown> {
  data: Item[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(this: void): Promise<unknown>;
  refetch(this: void): Promise<unknown>;
}

/** For a list's `onEndReached`. A list says so only once, so an end is remembered if a refetch is in its way. */
export function useLoadMore({
  hasNextPage,
  isFetching,
  isFetchingNextPage,
  fetchNextPage,
}: Omit<PagedRequest, 'data'>): () => void {
  const isWaiting = useRef(false);
  const hasAsked = useRef(false);
  const ask = useCallback(() => {
    hasAsked.current = hasNextPage;
    if (hasNextPage) void fetchNextPage();
  }, [hasNextPage, fetchNextPage]);
  useEffect(() => {
    if (isFetchingNextPage) return;
    // A refetch, as after connecting, cancels the next page and takes its place.
    isWaiting.current ||= hasAsked.current && isFetching;
    hasAsked.current = false;
    if (isFetching || !isWaiting.current) return;
    isWaiting.current = false;
    ask();
  }, [isFetching, isFetchingNextPage, ask]);
  return () => {
    if (isFetching) isWaiting.current ||= !isFetchingNextPage;
    else ask();
  };
}
