import { createThreadPool } from '../../threads/createThreadPool';
import type { Summarizer } from './summarizer';

const TASK_TIMEOUT_MS = 45_000;

export function createSummarizer(): Summarizer {
  const pool = createThreadPool({
    workerUrl: new URL('./summarizer.worker.js', import.meta.url),
    taskTimeoutMs: TASK_TIMEOUT_MS,
    // Each thread holds its own copy of the language model.
    workerCount: 1,
  });
  return {
    summarizeArticle: article => pool.runTask('summarizeArticle', article),
    close: () => pool.close(),
  };
}
