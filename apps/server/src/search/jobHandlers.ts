import type { Database } from '../db/database';
import { createJobHandler, defineJob, type JobHandler } from '../jobs/job';
import { pruneVocabularies } from './indexing/pruneVocabularies';

const pruneVocabulariesJob = defineJob({
  name: 'prune_vocabularies',
  pool: 'background',
  maxAttempts: 3,
  schedule: '30 3 * * *',
});

export function createSearchJobHandlers({
  database,
}: {
  database: Database;
}): JobHandler[] {
  return [
    createJobHandler(pruneVocabulariesJob, () => pruneVocabularies(database)),
  ];
}
