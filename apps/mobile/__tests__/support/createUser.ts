import { randomUUID } from 'node:crypto';
import { createFakeFiles } from '../../../../dev/device/createFakeFiles';
import {
  createApiClient,
  createTestUser,
} from '../../../../test/support/createTestUser';

/** A client without a session, for `/dev` and `/agent` routes. */
export const serverApi = createApiClient(process.env.TEST_SERVER_URL);

// Jest has React Native's FormData, which cannot carry a file's content.
async function uploadItem(token, { file, ...fields }) {
  const files = createFakeFiles();
  const kind = file.mimeType.startsWith('image/') ? 'image' : 'document';
  const { status, body } = await files.uploadFile({
    url: `${process.env.TEST_SERVER_URL}/v1/items`,
    // An upload's keep-alive socket would keep the Jest worker alive.
    headers: { Authorization: `Bearer ${token}`, Connection: 'close' },
    fields: { id: randomUUID(), kind, savedVia: 'manual', ...fields },
    file: files.addFile(file),
  });
  if (status >= 300)
    throw new Error(`The upload responded with ${status}: ${body}`);
  return JSON.parse(body).item;
}

/** Creates a free user in the device's time zone, unless `login` says otherwise. */
export async function createUser(login = {}) {
  const user = await createTestUser(process.env.TEST_SERVER_URL, {
    timezone: process.env.TZ,
    ...login,
  });

  return {
    ...user,
    /** Saves an item and waits for the pipeline. `file` is `{ name, mimeType, content }`. */
    async createItem(fields) {
      const item = await (fields.file
        ? uploadItem(user.token, fields)
        : user.saveItem(fields));
      return user.waitUntilProcessed(item.id);
    },
    async getCategory(name) {
      const { data } = await user.api.get(
        `/v1/spaces/${user.personalSpaceId}/categories`,
      );
      return data.categories.find(category => category.name === name);
    },
  };
}
