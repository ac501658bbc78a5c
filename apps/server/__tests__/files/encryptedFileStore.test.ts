import { randomBytes } from 'node:crypto';
import { appendFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { listStoredFiles } from '../../../../test/support/listStoredFiles';
import { createEncryptedFileStore } from '../../src/files/createEncryptedFileStore';

const CONTENT = Buffer.from('a private document');
let directory;
let fileStore;
beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'tuckaway-files-'));
  fileStore = createEncryptedFileStore(directory, randomBytes(32));
});
afterEach(() => rm(directory, { recursive: true }));

it('reads what it wrote', async () => {
  const { ref } = await fileStore.writeFile(CONTENT);

  expect(await fileStore.readFile(ref)).toEqual(CONTENT);
});

it.each([
  [0, 4],
  [16, 16],
  [4091, 909],
])('reads the range at %i of length %i', async (position, length) => {
  const content = randomBytes(5000);
  const file = await fileStore.openFile(
    (await fileStore.writeFile(content)).ref,
  );

  const range = await file.readRange(position, length);
  await file.close();

  expect(range).toEqual(content.subarray(position, position + length));
});

it('writes no plaintext to disk', async () => {
  await fileStore.writeFile(CONTENT);

  const [filePath] = await listStoredFiles(directory);
  expect((await readFile(filePath)).includes('private')).toBe(false);
});

it('refuses a file that was changed on disk', async () => {
  const { ref } = await fileStore.writeFile(CONTENT);
  const [filePath] = await listStoredFiles(directory);
  await appendFile(filePath, 'x');

  await expect(fileStore.readFile(ref)).rejects.toThrow(
    'unable to authenticate',
  );
});

it('cannot be read with another key', async () => {
  const { ref } = await fileStore.writeFile(CONTENT);

  await expect(
    createEncryptedFileStore(directory, randomBytes(32)).readFile(ref),
  ).rejects.toThrow('unable to authenticate');
});

it('leaves no partial file when the source fails', async () => {
  async function* readFailingSource() {
    yield CONTENT;
    throw new Error('Connection reset');
  }

  await expect(fileStore.writeFile(readFailingSource())).rejects.toThrow(
    'Connection reset',
  );

  expect(await listStoredFiles(directory)).toEqual([]);
});
