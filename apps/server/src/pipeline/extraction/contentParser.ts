// On glibc, the main thread must load sharp before a worker thread does.
import 'sharp';
import { createThreadPool } from '../../threads/createThreadPool';
import type * as fileTasks from './fileParser.worker';
import type * as pageTasks from './pageParser.worker';

const PAGE_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 60_000;

type Tasks = typeof pageTasks & typeof fileTasks;

/** The exports of the two worker modules, each called in a thread. */
export type ContentParser = {
  [Name in keyof Tasks]: (
    input: Parameters<Tasks[Name]>[0],
  ) => Promise<Awaited<ReturnType<Tasks[Name]>>>;
} & { close(): Promise<void> };

export function createContentParser(): ContentParser {
  // Pages have their own threads, so that a link never waits for a document.
  const pagePool = createThreadPool({
    workerUrl: new URL('./pageParser.worker.js', import.meta.url),
    taskTimeoutMs: PAGE_TIMEOUT_MS,
  });
  const filePool = createThreadPool({
    workerUrl: new URL('./fileParser.worker.js', import.meta.url),
    taskTimeoutMs: FILE_TIMEOUT_MS,
  });

  return {
    parsePage: input => pagePool.runTask('parsePage', input),
    readOfficeText: input => filePool.runTask('readOfficeText', input),
    readPdfText: input => filePool.runTask('readPdfText', input),
    readPlainText: input => filePool.runTask('readPlainText', input),
    renderPdfPage: input => filePool.runTask('renderPdfPage', input),
    convertHeicToJpeg: input => filePool.runTask('convertHeicToJpeg', input),
    async close() {
      await Promise.all([pagePool.close(), filePool.close()]);
    },
  };
}
