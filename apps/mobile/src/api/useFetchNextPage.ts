import { useEffect, useRef } from 'react';

interface InfiniteQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/**
 * Returns a list's `onEndReached` handler. The list calls it only once, and RTK
 * Query ignores a page request during a refetch, so such a request is deferred.
 */
export function useFetchNextPage({
  hasNextPage,
  isFetching,
  isFetchingNextPage,
  fetchNextPage,
}: InfiniteQuery): () => void {
  const isDeferredRef = useRef(false);

  useEffect(() => {
    if (isFetching || !isDeferredRef.current) return;
    isDeferredRef.current = false;
    fetchNextPage();
  }, [isFetching, fetchNextPage]);

  return () => {
    if (!hasNextPage || isFetchingNextPage) return;
    if (isFetching) isDeferredRef.current = true;
    else fetchNextPage();
  };
}
