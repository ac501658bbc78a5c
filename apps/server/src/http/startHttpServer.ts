import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from '../logging/StartupError';

interface HttpServer {
  port: number;
  /** Stops accepting connections, and lets running requests finish. */
  stop(): Promise<void>;
}

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the 60 s after which common reverse proxies drop an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// Node's default of 5 minutes would end a large upload on a mobile connection.
const REQUEST_TIMEOUT_MS = 60 * 60_000;

export async function startHttpServer(
  listener: RequestListener,
  { host, port }: { host: string; port: number },
): Promise<HttpServer> {
  const server = createServer(
    {
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
    },
    listener,
  ).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new StartupError(
      `${String(error)}. Free that address, or set HOST and PORT.`,
    );
  }

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const idleTimer = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      const shutdownTimer = setTimeout(
        () => server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    },
  };
}
