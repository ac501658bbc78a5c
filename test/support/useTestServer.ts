import { afterAll, afterEach, beforeAll } from 'vitest';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './startTestServer';

/** Runs a server for the enclosing file or `describe`. Its fields are set before the first test. */
export function useTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.clock.resetTime());
  afterAll(() => server.stop());
  return server;
}
