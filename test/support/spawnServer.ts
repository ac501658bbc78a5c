import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Environment } from '../../apps/server/src/config';
import { findFreePort } from './findFreePort';

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Sends `signal` and waits for the exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/**
 * Starts one more server process. With a test server's `environment` and a
 * `ROLE`, it shares that server's database, files and stand-ins.
 */
export async function spawnServer(
  environment: Environment,
  { hasRealModels = false } = {},
): Promise<ServerProcess> {
  const port = await findFreePort();
  const child = fork(
    new URL('./spawnedServerMain.ts', import.meta.url),
    hasRealModels ? ['--real-models'] : [],
    {
      env: { ...process.env, ...environment, PORT: String(port) },
    },
  );
  const exit = once(child, 'exit');
  const hasStarted = await Promise.race([
    once(child, 'message').then(() => true),
    exit.then(() => false),
  ]);
  if (!hasStarted)
    throw new Error(
      `The server process exited with code ${String(child.exitCode)}`,
    );

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
