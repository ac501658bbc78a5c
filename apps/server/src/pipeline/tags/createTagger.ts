import { createThreadPool } from '../../threads/createThreadPool';
import type { Tagger } from './tagger';

const TASK_TIMEOUT_MS = 45_000;

export function createTagger(): Tagger {
  const pool = createThreadPool({
    workerUrl: new URL('./tagger.worker.js', import.meta.url),
    taskTimeoutMs: TASK_TIMEOUT_MS,
    // Every save is tagged, and starting a thread takes longer than ten tasks.
    workerCount: 1,
    idleTimeoutMs: Infinity,
  });
  return {
    generateTags: input => pool.runTask('generateTags', input),
    close: () => pool.close(),
  };
}
