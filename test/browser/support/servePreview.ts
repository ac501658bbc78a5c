import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import type { TestProject } from 'vitest/node';
import { startHttpServer } from '../../../apps/server/src/http/startHttpServer';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

const PREVIEW_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../dev/preview',
);
const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

async function exportPreview(): Promise<void> {
  await promisify(execFile)(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--max-workers',
      '2',
    ],
    {
      cwd: PREVIEW_DIRECTORY,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}

/**
 * Vitest global setup: exports the preview and serves it on loopback. With
 * `PREVIEW_URL`, the tests use that running preview instead.
 */
export default async function servePreview(project: TestProject) {
  if (process.env.PREVIEW_URL) {
    project.provide('previewUrl', process.env.PREVIEW_URL);
    return;
  }

  await exportPreview();
  const app = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) =>
      response.sendFile('index.html', { root: OUTPUT_DIRECTORY }),
    );
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });

  project.provide('previewUrl', `http://127.0.0.1:${server.port}`);
  return () => server.stop();
}
