import { createJobHandler, defineJob, type JobHandler } from '../jobs/job';
import {
  deleteUnreferencedFiles,
  type FileCleanupDependencies,
} from './deleteUnreferencedFiles';

const deleteUnreferencedFilesJob = defineJob({
  name: 'delete_unreferenced_files',
  pool: 'background',
  maxAttempts: 3,
  schedule: '30 4 * * *',
});

export function createFileCleanupJobHandlers(
  dependencies: FileCleanupDependencies,
): JobHandler[] {
  return [
    createJobHandler(deleteUnreferencedFilesJob, () =>
      deleteUnreferencedFiles(dependencies),
    ),
  ];
}
