import { createJobHandler, defineJob, type JobHandler } from '../jobs/job';
import type { FileStore } from './fileStore';

/** Database triggers enqueue this job, by name, when a row stops referring to a file. */
const deleteFileJob = defineJob<{ fileRef: string }>({
  name: 'delete_file',
  pool: 'background',
  maxAttempts: 25,
});

export function createFileJobHandlers({
  fileStore,
}: {
  fileStore: FileStore;
}): JobHandler[] {
  return [
    createJobHandler(deleteFileJob, ({ fileRef }) =>
      fileStore.deleteFile(fileRef),
    ),
  ];
}
