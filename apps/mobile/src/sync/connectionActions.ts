import { CHANGE_TOPICS } from '@tuckaway/contract';
import { api } from '../api/baseApi';
import type { AppThunk } from '../store/types';

export function checkServerHealth(
  signal?: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { httpClient }) => {
    try {
      await httpClient.get('/health', { signal });
      return true;
    } catch {
      return false;
    }
  };
}

/** Restarts the queries on screen, including those that are still waiting. */
export function retryQueries(): AppThunk<Promise<void>> {
  return async dispatch => {
    const runningQueries = dispatch(api.util.getRunningQueriesThunk());
    for (const query of runningQueries) query.abort();
    await Promise.all(runningQueries);

    dispatch(api.util.invalidateTags([...CHANGE_TOPICS]));
    // A query that was aborted before its first response has no tags.
    for (const query of runningQueries) void query.refetch();
  };
}
