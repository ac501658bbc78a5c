import { onTestFinished } from 'vitest';
import { spawnServer, type ServerProcess } from './spawnServer';
import type { TestServer } from './startTestServer';

/** Starts a worker process on the database of `server`. It stops with the test. */
export async function spawnWorker(server: TestServer): Promise<ServerProcess> {
  const worker = await spawnServer({ ...server.environment, ROLE: 'worker' });
  onTestFinished(() => worker.stop());
  return worker;
}
