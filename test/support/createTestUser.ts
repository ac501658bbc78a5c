import { randomUUID } from 'node:crypto';
import type {
  CreateItemRequest,
  CreateItemResponse,
  Item,
  ItemListResponse,
  ListItemsQuery,
  User,
} from '@tuckaway/contract';
import axios, { type AxiosResponse } from 'axios';
import type { TestLogin } from '../../dev/server/createTestLogin';
import { waitUntil } from './waitUntil';

export interface TestItem extends Partial<CreateItemRequest> {
  file?: File;
}

/** An HTTP client that resolves for every status. */
export function createApiClient(serverUrl: string, token?: string) {
  return axios.create({
    baseURL: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    maxRedirects: 0,
    proxy: false,
  });
}

/** Returns the body of a 2xx response, and throws for any other. */
export function getSuccessBody<Body>({
  status,
  data,
  config,
}: AxiosResponse<Body>): Body {
  if (status < 300) return data;
  throw new Error(
    `${String(config.url)} responded with ${status}: ${JSON.stringify(data)}`,
  );
}

function getDefaultKind({ url, file }: TestItem) {
  if (file) return file.type.startsWith('image/') ? 'image' : 'document';
  return url ? 'link' : 'note';
}

/** Signs a new free user in, unless `login` says otherwise. Everything goes through HTTP. */
export async function createTestUser(
  serverUrl: string,
  login: Partial<TestLogin> = {},
) {
  const { token } = getSuccessBody(
    await createApiClient(serverUrl).post<{ token: string }>('/dev/sessions', {
      email: `${randomUUID()}@users.example`,
      ...login,
    }),
  );
  const api = createApiClient(serverUrl, token);
  const getAccount = async () => getSuccessBody(await api.get<User>('/v1/me'));
  const getItem = async (itemId: string) =>
    getSuccessBody(await api.get<Item>(`/v1/items/${itemId}`));

  function postItem(testItem: TestItem) {
    const body = {
      id: randomUUID(),
      kind: getDefaultKind(testItem),
      savedVia: 'manual',
      ...testItem,
    };
    return api.post<CreateItemResponse>(
      '/v1/items',
      testItem.file ? axios.toFormData(body, new FormData()) : body,
    );
  }

  const saveItem = async (testItem: TestItem) =>
    getSuccessBody(await postItem(testItem)).item;

  function waitUntilProcessed(itemId: string): Promise<Item> {
    return waitUntil(async () => {
      const item = await getItem(itemId);
      return item.status !== 'processing' && item;
    });
  }

  const { id, email, personalSpaceId } = await getAccount();
  return {
    id,
    email,
    personalSpaceId,
    token,
    api,
    getAccount,
    getItem,
    postItem,
    saveItem,
    waitUntilProcessed,
    saveProcessedItem: async (testItem: TestItem) =>
      waitUntilProcessed((await saveItem(testItem)).id),
    listItems: async (params: ListItemsQuery = {}) =>
      getSuccessBody(
        await api.get<ItemListResponse>('/v1/items', {
          params: { limit: 100, ...params },
        }),
      ).items,
  };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;
