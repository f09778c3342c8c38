import { useEffect, useRef } from 'react';

interface PagedRequest {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(this: void): Promise<unknown>;
}

/** For a list's `onEndReached`. A list says so only once, so an end that is reached during a refetch is remembered. */
export function useLoadMore({ hasNextPage, isFetching, isFetchingNextPage, fetchNextPage }: PagedRequest): () => void {
  const isWaiting = useRef(false);
  useEffect(() => {
    if (isFetching || !isWaiting.current) return;
    isWaiting.current = false;
    if (hasNextPage) void fetchNextPage();
  }, [hasNextPage, isFetching, fetchNextPage]);
  return () => {
    if (isFetching) isWaiting.current ||= !isFetchingNextPage;
    else if (hasNextPage) void fetchNextPage();
  };
}
