import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { Environment } from '../../apps/server/src/config';
import { findFreePort } from './findFreePort';
import type { ServerProcess } from './spawnServer';

export type Command = [program: string, ...programArguments: string[]];

const START_COMMAND: Command = [process.execPath, 'apps/server/dist/main.js'];

/** Returns the standard output, and throws if npm fails. */
export async function runNpm(...npmArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('npm', npmArguments, {
    // Vitest sets NODE_ENV to `test`, which changes Babel's output.
    env: { ...process.env, NODE_ENV: 'production' },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Starts the output of `npm run build` that is in `rootDirectory`. */
export async function spawnBuiltServer(
  environment: Environment,
  rootDirectory = '.',
  [program, ...programArguments] = START_COMMAND,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const child = spawn(program, programArguments, {
    cwd: rootDirectory,
    env: {
      ...environment,
      PORT: String(port),
      PUBLIC_URL: 'https://tuckaway.example',
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('"msg":"Server started"')) resolve();
    });
    child.on('exit', code =>
      reject(new Error(`The built server exited with code ${String(code)}`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
