import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import type {
  ProcessModule,
  ProcessPool,
} from '../../threads/createProcessPool';
import { createThreadPool } from '../../threads/createThreadPool';
import type * as fileTasks from './fileTasks';
import type * as pageTasks from './pageParser.worker';

const THREAD_TIMEOUT_MS = 20_000;
const PROCESS_TIMEOUT_MS = 60_000;
const MAX_THREAD_PAGE_BYTES = 2 * BYTES_PER_MEGABYTE;
// The DOM takes about 1 kB for each opening or closing tag.
const MAX_THREAD_TAG_COUNT = 30_000;
const TAG_START = '<'.charCodeAt(0);

const LARGE_PAGE_PARSER: ProcessModule = {
  workerUrl: new URL('./largePageParser.worker.js', import.meta.url),
  taskTimeoutMs: PROCESS_TIMEOUT_MS,
};
const FILE_PARSER: ProcessModule = {
  workerUrl: new URL('./fileParser.worker.js', import.meta.url),
  taskTimeoutMs: PROCESS_TIMEOUT_MS,
};

type Tasks = typeof pageTasks & typeof fileTasks;

/** Parses pages in threads. Large pages and files, which can decompress to any size, go to child processes. */
export type ContentParser = {
  [Name in keyof Tasks]: (
    input: Parameters<Tasks[Name]>[0],
  ) => Promise<Awaited<ReturnType<Tasks[Name]>>>;
} & { close(): Promise<void> };

function isLargePage(bytes: Uint8Array): boolean {
  if (bytes.length > MAX_THREAD_PAGE_BYTES) return true;
  let tagCount = 0;
  let index = -1;
  while ((index = bytes.indexOf(TAG_START, index + 1)) >= 0) tagCount++;
  return tagCount > MAX_THREAD_TAG_COUNT;
}

export function createContentParser(processPool: ProcessPool): ContentParser {
  const pagePool = createThreadPool({
    workerUrl: new URL('./pageParser.worker.js', import.meta.url),
    taskTimeoutMs: THREAD_TIMEOUT_MS,
  });
  const runFileTask = <Result>(name: keyof typeof fileTasks, input: unknown) =>
    processPool.runTask<Result>(FILE_PARSER, name, input);

  return {
    parsePage: input =>
      isLargePage(input.bytes)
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
