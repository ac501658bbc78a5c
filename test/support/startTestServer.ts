import type { Environment } from '../../apps/server/src/config';
import type { ServiceOverrides } from '../../apps/server/src/services';
import type { TestLogin } from '../../dev/server/createTestLogin';
import { startDevServer } from '../../dev/server/startDevServer';
import { createFakeClock } from '../fakes/createFakeClock';
import { createLoopbackPageFetcher } from './createLoopbackPageFetcher';
import { createPipelineFakes } from './createPipelineFakes';
import { createTestStorage } from './createTestStorage';
import { createApiClient, createTestUser } from './createTestUser';
import { findFreePort } from './findFreePort';

export interface TestServerOptions extends ServiceOverrides {
  /** Uses the real OCR, embedder, classifier and summarizer instead of the fakes. */
  hasRealModels?: boolean;
  environment?: Environment;
  /** The PostgreSQL server of the temporary database; `DATABASE_URL` by default. */
  postgresUrl?: string;
}

/** Starts the API and the worker in this process, on a temporary database. */
export async function startTestServer({
  hasRealModels,
  environment,
  postgresUrl,
  ...overrides
}: TestServerOptions = {}) {
  const storage = await createTestStorage(postgresUrl);
  const port = await findFreePort();
  const clock = createFakeClock();

  const server = await startDevServer(
    {
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      ...storage.environment,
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
      await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
