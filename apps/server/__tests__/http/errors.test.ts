import sql from 'sql-template-tag';
import { beforeAll, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createLogger } from '../../src/logging/logger';

const logLines = [];
const server = useTestServer({
  environment: { ROLE: 'api' },
  logger: createLogger('info', { write: line => logLines.push(line) }),
});
let user;
beforeAll(async () => {
  user = await server.createUser();
});

function postBytes(text, contentType) {
  return user.api.post('/v1/items', Buffer.from(text), {
    headers: { 'Content-Type': contentType },
  });
}

it('answers /health when the database responds', async () => {
  expect((await server.api.get('/health')).status).toBe(200);
});

it.each(['/unknown', '/v1/unknown', '/v1/items/not-an-id'])(
  'answers %s with not_found',
  async path => {
    expect((await user.api.get(path)).data).toEqual({
      error: { code: 'not_found', message: 'Not found.' },
    });
  },
);

it.each([
  ['malformed JSON', '{"id":', 'application/json'],
  ['a body of another type', 'text', 'text/plain'],
  ['multipart without a boundary', 'text', 'multipart/form-data'],
  [
    'truncated multipart',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\npartial',
    'multipart/form-data; boundary=x',
  ],
])('answers %s with invalid_request', async (_name, body, contentType) => {
  expect((await postBytes(body, contentType)).data.error.code).toBe(
    'invalid_request',
  );
});

it('names the limit for a JSON body that is too large', async () => {
  const response = await postBytes(
    `"${'a'.repeat(13 * 1024 * 1024)}"`,
    'application/json',
  );

  expect(response.data.error).toEqual({
    code: 'payload_too_large',
    message: expect.stringContaining('12 MB'),
  });
});

it('answers a deadlock with a status that clients retry', async () => {
  await server.database.execute(sql`
    CREATE FUNCTION raise_deadlock() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN RAISE deadlock_detected; END'`);
  await server.database.execute(sql`
    CREATE TRIGGER raise_deadlock BEFORE INSERT ON items
    FOR EACH ROW WHEN (NEW.body = 'Deadlock') EXECUTE FUNCTION raise_deadlock()`);

  expect((await user.postItem({ body: 'Deadlock' })).status).toBe(503);
});

it('logs a request without its query or token', async () => {
  await user.api.get('/v1/items?cursor=confidential');

  const log = logLines.join('');
  expect(log).toContain('"route":"/items"');
  expect(log).not.toContain('confidential');
  expect(log).not.toContain(user.token);
});
