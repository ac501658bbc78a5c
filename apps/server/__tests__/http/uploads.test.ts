import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { MAX_FILE_BYTES } from '@tuckaway/contract';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { listStoredFiles } from '../../../../test/support/listStoredFiles';
import { spawnServer } from '../../../../test/support/spawnServer';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';

const MULTIPART_END = '\r\n--boundary--\r\n';

const server = useTestServer({ environment: { ROLE: 'api' } });
let user;
beforeAll(async () => {
  user = await server.createUser();
});

const countStoredFiles = async () =>
  (await listStoredFiles(server.services.config.fileDirectory)).length;

const formatPart = (disposition, content) =>
  `--boundary\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;

/** Sends the fields and the start of the file, and leaves the request open. */
function startUpload({ serverUrl = server.url, headers = {} } = {}) {
  const request = createRequest(`${serverUrl}/v1/items`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      ...headers,
    },
  });
  request.write(formatPart('name="id"', randomUUID()));
  request.write(formatPart('name="kind"', 'document'));
  request.write(formatPart('name="savedVia"', 'manual'));
  request.write(formatPart('name="file"; filename="a.txt"', randomUUID()));
  return request;
}

it('refuses a declared length past the limit before the file arrives', async () => {
  const request = startUpload({
    headers: { 'Content-Length': 2 * MAX_FILE_BYTES },
  });
  onTestFinished(() => void request.destroy());

  const [response] = await once(request, 'response');

  expect(await readJson(response)).toEqual({
    error: {
      code: 'payload_too_large',
      message: 'This file is larger than the limit of 50 MB.',
    },
  });
});

it.each([
  ['in the file', ''],
  ['after the file', formatPart('name="title"', 'Lease')],
])('keeps no file of an upload that is aborted %s', async (_name, lastPart) => {
  const expectedCount = await countStoredFiles();
  const request = startUpload();
  request.write(lastPart);
  await waitUntil(async () => (await countStoredFiles()) > expectedCount);

  await once(request.destroy(), 'error');

  await expect.poll(countStoredFiles, { timeout: 60_000 }).toBe(expectedCount);
});

it('finishes a running upload after SIGTERM', async () => {
  const apiProcess = await spawnServer(server.environment);
  const initialCount = await countStoredFiles();
  const request = startUpload({ serverUrl: apiProcess.url });
  await waitUntil(async () => (await countStoredFiles()) > initialCount);

  const exit = apiProcess.stop('SIGTERM');
  onTestFinished(() => exit);
  const isRefusingConnections = () =>
    fetch(`${apiProcess.url}/health`).then(
      () => false,
      () => true,
    );
  await waitUntil(isRefusingConnections);
  const [response] = await once(request.end(MULTIPART_END), 'response');

  expect(response.statusCode).toBe(201);
});
