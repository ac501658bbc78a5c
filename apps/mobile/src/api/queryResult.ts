import { toRequestError, type RequestError } from './requestError';

export interface QueryResult<Data> {
  /** The latest known data, which stays set when a refetch fails. */
  data: Data | undefined;
  error: RequestError | undefined;
  isFetching: boolean;
  refetch: () => Promise<void>;
}

interface QueryState {
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

/** Combines the request state of an RTK Query hook with cached `data`. */
export function toQueryResult<Data>(
  query: QueryState,
  data: Data | undefined,
): QueryResult<Data> {
  return {
    data,
    error: query.error ? toRequestError(query.error) : undefined,
    isFetching: query.isFetching,
    refetch: async () => {
      if (!query.isUninitialized) await query.refetch();
    },
  };
}
