import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import yauzl from 'yauzl';
import { buildRelease } from '../scripts/buildRelease';

const SERVER_URL = 'https://api.tuckaway.example';

let releaseDirectory;
let zipPath;
let manifest;

beforeAll(async () => {
  releaseDirectory = await mkdtemp(path.join(tmpdir(), 'tuckaway-release-'));
  zipPath = await buildRelease(SERVER_URL, releaseDirectory);
  manifest = JSON.parse(
    await readFile(
      path.join(releaseDirectory, 'unpacked/manifest.json'),
      'utf8',
    ),
  );
});

afterAll(() => rm(releaseDirectory, { recursive: true }));

test('the ZIP has the manifest and the files that it names at its root', async () => {
  const fileNames = [];
  for await (const entry of (await yauzl.openPromise(zipPath)).eachEntry()) {
    fileNames.push(entry.fileName);
  }

  expect(fileNames).toEqual(
    expect.arrayContaining([
      'manifest.json',
      manifest.background.service_worker,
      ...Object.values(manifest.icons),
    ]),
  );
});

test("the only host permission is the server's", () => {
  expect(manifest.host_permissions).toEqual([`${SERVER_URL}/*`]);
});

test('no permission reveals tabs or history', () => {
  expect(manifest.permissions).toEqual([
    'activeTab',
    'alarms',
    'contextMenus',
    'scripting',
    'storage',
    'unlimitedStorage',
  ]);
});

test('no script is injected automatically', () => {
  expect(manifest).not.toHaveProperty('content_scripts');
});

// A click waits for both scripts. One imported schema would add zod, at 90 kB.
test.each([
  ['background.js', 30_000],
  ['popup.js', 150_000],
])('%s is under %i bytes', async (fileName, maxByteCount) => {
  const { size } = await stat(
    path.join(releaseDirectory, 'unpacked', fileName),
  );

  expect(size).toBeLessThan(maxByteCount);
});

test.each([
  '',
  'api.tuckaway.example',
  'http://api.tuckaway.example',
  `${SERVER_URL}/v1`,
])('the server URL "%s" is refused', async serverUrl => {
  await expect(buildRelease(serverUrl, releaseDirectory)).rejects.toThrow(
    'must be an https origin',
  );
});
