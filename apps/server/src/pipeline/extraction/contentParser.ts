import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import type {
  ProcessModule,
  ProcessPool,
} from '../../threads/createProcessPool';
import { createThreadPool } from '../../threads/createThreadPool';
import type * as fileTasks from './fileTasks';
import type * as pageTasks from './pageParser.worker';

const PAGE_TIMEOUT_MS = 20_000;
const MAX_THREAD_PAGE_BYTES = 2 * BYTES_PER_MEGABYTE;

const LARGE_PAGE_PARSER: ProcessModule = {
  workerUrl: new URL('./largePageParser.worker.js', import.meta.url),
  taskTimeoutMs: PAGE_TIMEOUT_MS,
};
const FILE_PARSER: ProcessModule = {
  workerUrl: new URL('./fileParser.worker.js', import.meta.url),
  taskTimeoutMs: 60_000,
};

type Tasks = typeof pageTasks & typeof fileTasks;

/** Parses pages in threads. Large pages and files, which can decompress to any size, go to child processes. */
export type ContentParser = {
  [Name in keyof Tasks]: (
    input: Parameters<Tasks[Name]>[0],
  ) => Promise<Awaited<ReturnType<Tasks[Name]>>>;
} & { close(): Promise<void> };

export function createContentParser(processPool: ProcessPool): ContentParser {
  const pagePool = createThreadPool({
    workerUrl: new URL('./pageParser.worker.js', import.meta.url),
    taskTimeoutMs: PAGE_TIMEOUT_MS,
  });
  const runFileTask = <Result>(name: keyof typeof fileTasks, input: unknown) =>
    processPool.runTask<Result>(FILE_PARSER, name, input);

  return {
    parsePage: input =>
      input.bytes.length > MAX_THREAD_PAGE_BYTES
        ? processPool.runTask(LARGE_PAGE_PARSER, 'parsePage', input)
        : pagePool.runTask('parsePage', input),
    readOfficeText: input => runFileTask('readOfficeText', input),
    readPdfText: input => runFileTask('readPdfText', input),
    readPlainText: input => runFileTask('readPlainText', input),
    renderPdfPage: input => runFileTask('renderPdfPage', input),
    convertHeicToJpeg: input => runFileTask('convertHeicToJpeg', input),
    convertImageToJpeg: input => runFileTask('convertImageToJpeg', input),
    close: () => pagePool.close(),
  };
}
