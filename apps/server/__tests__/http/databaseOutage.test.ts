import { beforeAll, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { runDuringOutage } from '../jobs/runDuringOutage';

const server = useTestServer({ environment: { ROLE: 'api' } });
let user;
beforeAll(async () => {
  user = await server.createUser();
});

const getHealth = () => server.api.get('/health');
const postNote = () => user.postItem({ body: 'Note' });
const sendDuringOutage = sendRequest =>
  runDuringOutage(server.environment.DATABASE_URL, sendRequest);

it('answers /health with 503', async () => {
  expect((await sendDuringOutage(getHealth)).status).toBe(503);
});

it('tells the client when to send a save again', async () => {
  expect(await sendDuringOutage(postNote)).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
    data: { error: { code: 'service_unavailable' } },
  });
});

it('saves again when the database is back', async () => {
  await sendDuringOutage(postNote);
  await waitUntil(async () => (await getHealth()).status === 200);

  expect((await postNote()).status).toBe(201);
});
