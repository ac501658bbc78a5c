import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { MAX_FILE_BYTES } from '@tuckaway/contract';
import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { listStoredFiles } from '../../../../test/support/listStoredFiles';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';

const server = useTestServer();
let user;
beforeEach(async () => {
  user = await server.createUser();
});

async function listFileRefs() {
  const filePaths = await listStoredFiles(server.services.config.fileDirectory);
  return filePaths.map(filePath => path.basename(filePath));
}

it('returns the uploaded bytes', async () => {
  const bytes = randomBytes(700_000);
  const item = await user.saveItem({ file: new File([bytes], 'data.bin') });

  const response = await user.api.get(`/v1/items/${item.id}/file`, {
    responseType: 'arraybuffer',
  });

  expect(response.data.equals(bytes)).toBe(true);
});

it('keeps a file name that is not ASCII', async () => {
  const item = await user.saveItem({
    file: new File(['text'], 'Résumé 履歴書.txt'),
  });

  expect(item.fileName).toBe('Résumé 履歴書.txt');
});

it('serves an HTML file as an attachment', async () => {
  const item = await user.saveItem({
    file: new File(['<h1>Hi</h1>'], 'page.html', { type: 'text/html' }),
  });

  const response = await user.api.get(`/v1/items/${item.id}/file`);

  expect(response.headers['content-disposition']).toMatch(/^attachment/);
});

it('accepts a file of exactly the size limit', async () => {
  const item = await user.saveItem({
    file: new File([Buffer.alloc(MAX_FILE_BYTES)], 'limit.bin'),
  });

  expect(item.fileSize).toBe(MAX_FILE_BYTES);
});

it('refuses a file past the size limit, and keeps none of it', async () => {
  const expectedRefs = await listFileRefs();

  const response = await user.postItem({
    file: new File([Buffer.alloc(MAX_FILE_BYTES + 1)], 'large.bin'),
  });

  expect(response.data.error).toEqual({
    code: 'payload_too_large',
    message: expect.stringContaining('50 MB'),
  });
  expect(await listFileRefs()).toEqual(expectedRefs);
});

it('refuses an image past the pixel limit', async () => {
  const create = {
    width: 20_000,
    height: 10_001,
    channels: 3,
    background: 'white',
  };
  const image = await sharp({ create }).png({ compressionLevel: 1 }).toBuffer();

  const response = await user.postItem({
    file: new File([image], 'large.png', { type: 'image/png' }),
  });

  expect(response.data.error).toEqual({
    code: 'payload_too_large',
    message: expect.stringContaining('200 megapixels'),
  });
});

it('keeps no file of a refused save', async () => {
  const expectedRefs = await listFileRefs();

  await user.postItem({ id: 'not an id', file: new File(['text'], 'a.txt') });

  expect(await listFileRefs()).toEqual(expectedRefs);
});

it('keeps no second copy of a duplicate', async () => {
  await user.saveItem({ file: new File(['text'], 'a.txt') });
  const expectedRefs = await listFileRefs();

  await user.saveItem({ file: new File(['text'], 'a.txt') });

  expect(await listFileRefs()).toEqual(expectedRefs);
});

it('deletes the file with its item', async () => {
  const item = await user.saveItem({ file: new File(['text'], 'a.txt') });
  expect(await listFileRefs()).toContain(item.fileRef);

  await user.api.delete(`/v1/items/${item.id}`);

  await waitUntil(async () => !(await listFileRefs()).includes(item.fileRef));
});
