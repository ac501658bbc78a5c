import type { SearchQuery, SearchResponse } from '@tuckaway/contract';
import { getSuccessBody, type TestUser } from './createTestUser';

type SearchParameters = Partial<
  Record<keyof SearchQuery, string | number | boolean>
>;

export async function runSearch(
  user: TestUser,
  params: SearchParameters,
): Promise<SearchResponse> {
  return getSuccessBody(
    await user.api.get<SearchResponse>('/v1/search', { params }),
  );
}

/** Returns the titles of the results for `q`, in order. */
export async function searchTitles(
  user: TestUser,
  q: string,
  params: SearchParameters = {},
): Promise<string[]> {
  const { results } = await runSearch(user, { q, ...params });
  return results.map(result => result.item.title);
}
