import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import { createProcessPool } from '../../threads/createProcessPool';
import { createThreadPool } from '../../threads/createThreadPool';
import type * as fileTasks from './fileTasks';
import type * as pageTasks from './pageParser.worker';

const PAGE_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 60_000;
const MAX_FILE_GROWTH_BYTES = 600 * BYTES_PER_MEGABYTE;

type Tasks = typeof pageTasks & typeof fileTasks;

/** Parses pages in threads, and files, which can decompress to any size, in child processes. */
export type ContentParser = {
  [Name in keyof Tasks]: (
    input: Parameters<Tasks[Name]>[0],
  ) => Promise<Awaited<ReturnType<Tasks[Name]>>>;
} & { close(): Promise<void> };

export function createContentParser(): ContentParser {
  const pagePool = createThreadPool({
    workerUrl: new URL('./pageParser.worker.js', import.meta.url),
    taskTimeoutMs: PAGE_TIMEOUT_MS,
  });
  const filePool = createProcessPool({
    workerUrl: new URL('./fileParser.worker.js', import.meta.url),
    taskTimeoutMs: FILE_TIMEOUT_MS,
    maxGrowthBytes: MAX_FILE_GROWTH_BYTES,
  });

  return {
    parsePage: input => pagePool.runTask('parsePage', input),
    readOfficeText: input => filePool.runTask('readOfficeText', input),
    readPdfText: input => filePool.runTask('readPdfText', input),
    readPlainText: input => filePool.runTask('readPlainText', input),
    renderPdfPage: input => filePool.runTask('renderPdfPage', input),
    convertHeicToJpeg: input => filePool.runTask('convertHeicToJpeg', input),
    convertImageToJpeg: input => filePool.runTask('convertImageToJpeg', input),
    async close() {
      await Promise.all([pagePool.close(), filePool.close()]);
    },
  };
}
