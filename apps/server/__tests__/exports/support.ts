import { getSuccessBody } from '../../../../test/support/createTestUser';
import { downloadExport, runImport } from '../../../../test/support/imports';
import { waitForDueJobs } from '../../../../test/support/waitForDueJobs';

export async function listCategories(user, spaceId = user.personalSpaceId) {
  return getSuccessBody(await user.api.get(`/v1/spaces/${spaceId}/categories`))
    .categories;
}

export async function createCategory(user, fields) {
  return getSuccessBody(
    await user.api.post(
      `/v1/spaces/${user.personalSpaceId}/categories`,
      fields,
    ),
  );
}

/** Saves an item, waits for the pipeline, and applies the user's `changes`. */
export async function saveEditedItem(user, fields, changes) {
  const { id } = await user.saveProcessedItem(fields);
  return getSuccessBody(await user.api.patch(`/v1/items/${id}`, changes));
}

export async function downloadItemFile(user, { id }) {
  return getSuccessBody(
    await user.api.get(`/v1/items/${id}/file`, { responseType: 'arraybuffer' }),
  );
}

/** Returns the user's items in full, once no job is left that could change them. */
export async function listSettledItems(server, user) {
  await waitForDueJobs(server.database);
  return Promise.all(
    (await user.listItems()).map(({ id }) => user.getItem(id)),
  );
}

/** Imports the user's export into a new free account, and returns its user. */
export async function restoreIntoNewAccount(server, user) {
  const newUser = await server.createUser();
  await runImport(newUser, await downloadExport(user));
  return newUser;
}
