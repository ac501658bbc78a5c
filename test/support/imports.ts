import type { Import } from '@tuckaway/contract';
import { getSuccessBody, type TestUser } from './createTestUser';
import { waitUntil } from './waitUntil';

type Content = string | Uint8Array<ArrayBuffer> | Blob;

export function postImport(
  user: TestUser,
  content: Content,
  name = 'bookmarks.html',
) {
  const form = new FormData();
  form.append('file', new File([content], name));
  return user.api.post<Import>('/v1/imports', form);
}

export async function getImport(
  user: TestUser,
  importId: string,
): Promise<Import> {
  return getSuccessBody(await user.api.get<Import>(`/v1/imports/${importId}`));
}

export function waitUntilImported(
  user: TestUser,
  importId: string,
  timeoutMs?: number,
): Promise<Import> {
  return waitUntil(async () => {
    const storedImport = await getImport(user, importId);
    return storedImport.state !== 'running' && storedImport;
  }, timeoutMs);
}

export async function runImport(
  user: TestUser,
  content: Content,
): Promise<Import> {
  const { id } = getSuccessBody(await postImport(user, content));
  return waitUntilImported(user, id);
}

export async function downloadExport(user: TestUser): Promise<Buffer> {
  return getSuccessBody(
    await user.api.get<Buffer>('/v1/export', { responseType: 'arraybuffer' }),
  );
}
