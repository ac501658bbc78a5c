import { randomInt } from 'node:crypto';
import getPort from 'get-port';

// Below the system's ephemeral range, from which a stand-in that listens on
// port 0 could take the port before the server does.
const MIN_PORT = 10_000;
const MAX_PORT = 32_000;

export function findFreePort(): Promise<number> {
  const candidates = Array.from({ length: 10 }, () =>
    randomInt(MIN_PORT, MAX_PORT),
  );
  return getPort({ host: '127.0.0.1', port: candidates });
}
