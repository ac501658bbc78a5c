import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { CHANGE_TOPICS } from '@tuckaway/contract';
import type { AxiosRequestConfig } from 'axios';
import { addSlowQuery, removeSlowQuery } from '../store/connection';
import type { StoreDependencies } from '../store/dependencies';
import { toRequestError, type RequestError } from './requestError';

const SLOW_QUERY_THRESHOLD_MS = 4_000;

interface ApiRequest extends AxiosRequestConfig {
  /**
   * Returns the action that copies the response into the offline cache.
   * `requestedAt` is the value of `performance.now()` when the request began.
   */
  toCacheAction?(response: unknown, requestedAt: number): UnknownAction;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, RequestError> = async (
  request,
  { dispatch, extra, signal, queryCacheKey },
) => {
  const { httpClient } = extra as StoreDependencies;
  const requestedAt = performance.now();
  const slowTimer = setTimeout(() => {
    if (queryCacheKey) dispatch(addSlowQuery(queryCacheKey));
  }, SLOW_QUERY_THRESHOLD_MS);

  try {
    const { data } = await httpClient.request<unknown>({ ...request, signal });
    const cacheAction = request.toCacheAction?.(data, requestedAt);
    // Sign-out aborts `signal`, and the next account must not get this data.
    if (cacheAction && !signal.aborted) dispatch(cacheAction);
    return { data };
  } catch (error) {
    return { error: toRequestError(error) };
  } finally {
    clearTimeout(slowTimer);
    if (queryCacheKey) dispatch(removeSlowQuery(queryCacheKey));
  }
};

/**
 * The tags are the server's change topics, so a query that provides one is
 * refetched when its data changes and when the connection returns.
 *
 * RTK Query discards an unused entry when its tag is invalidated. Data that
 * must stay readable offline is therefore copied out with `toCacheAction`.
 */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: CHANGE_TOPICS,
  // The default would hold every refetch back until the slowest request ends.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
