import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import type { Environment } from '../../apps/server/src/config';
import type { ServiceOverrides } from '../../apps/server/src/services';
import type { TestLogin } from '../../dev/server/createTestLogin';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/databases';
import { startDevServer } from '../../dev/server/startDevServer';
import { createFakeClock } from '../fakes/createFakeClock';
import { createLoopbackPageFetcher } from './createLoopbackPageFetcher';
import { createPipelineFakes } from './createPipelineFakes';
import { createApiClient, createTestUser } from './createTestUser';

export interface TestServerOptions extends ServiceOverrides {
  /** Uses the real OCR, embedder, classifier and summarizer instead of the fakes. */
  hasRealModels?: boolean;
  environment?: Environment;
}

/** Starts the API and the worker in this process, on a temporary database. */
export async function startTestServer({
  hasRealModels,
  environment,
  ...overrides
}: TestServerOptions = {}) {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `tuckaway_test_${randomUUID()}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'tuckaway-test-'));
  const port = await getPort({ host: '127.0.0.1' });
  const clock = createFakeClock();

  const server = await startDevServer(
    {
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      DATABASE_URL: databaseUrl,
      FILE_DIRECTORY: fileDirectory,
      RATE_LIMIT_PER_MINUTE: '1000000',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ...environment,
    },
    {
      clock,
      pageFetcher: createLoopbackPageFetcher(),
      ...(hasRealModels ? {} : createPipelineFakes()),
      ...overrides,
    },
  );

  return {
    ...server,
    clock,
    database: server.services.database,
    /** A client without a session. */
    api: createApiClient(server.url),
    createUser: (login?: Partial<TestLogin>) =>
      createTestUser(server.url, login),
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(fileDirectory, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
