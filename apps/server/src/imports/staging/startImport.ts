import type { Import } from '@tuckaway/contract';
import type { UserRecord } from '../../account/user';
import type { Queryable, Transaction } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import type { UploadedFile } from '../../http/receiveUpload';
import { enqueueJob } from '../../jobs/job';
import type { ImportDependencies } from '../dependencies';
import { continueImportJob } from '../jobs';
import { assertEntryCountWithinLimit } from '../limits';
import { formatLine } from '../parsing/entryFields';
import { countRunningImports } from '../queries';
import { assertWithinQuota } from './assertWithinQuota';
import {
  insertEntries,
  insertImport,
  insertImportFiles,
  updateStagedImport,
  type EntryTargets,
} from './queries';
import { restoreCategories } from './restoreCategories';
import { restoreSpaces } from './restoreSpaces';
import type { UploadContent } from './uploadContent';
import { withUploadContent } from './withUploadContent';

// Each one keeps its upload in the file store.
const MAX_RUNNING_IMPORTS = 5;

async function assertBelowImportLimit(
  queryable: Queryable,
  userId: string,
): Promise<void> {
  if ((await countRunningImports(queryable, userId)) >= MAX_RUNNING_IMPORTS) {
    throw new ApiError(
      'conflict',
      `You have ${MAX_RUNNING_IMPORTS} imports running. Try again when one has finished.`,
    );
  }
}

/** Returns the number of entries. */
async function stageEntries(
  transaction: Transaction,
  { chunks }: UploadContent,
  targets: EntryTargets,
): Promise<number> {
  let entryCount = 0;
  for await (const chunk of chunks) {
    entryCount += await insertEntries(transaction, chunk, targets);
    assertEntryCountWithinLimit(entryCount);
  }
  if (entryCount === 0)
    throw new ApiError('invalid_request', 'This file has no saves in it.');
  return entryCount;
}

async function stageImport(
  transaction: Transaction,
  content: UploadContent,
  { user, upload, now }: { user: UserRecord; upload: UploadedFile; now: Date },
): Promise<Import> {
  const { id: userId, personalSpaceId } = user;
  const { spaces = [], files = [] } = content;
  const { id: importId } = await insertImport(transaction, {
    userId,
    upload,
    fileName: formatLine(upload.name),
    now,
  });
  const spaceIds = await restoreSpaces(transaction, user, spaces);
  const totalCount = await stageEntries(transaction, content, {
    importId,
    spaceIds,
    personalSpaceId,
  });
  await assertWithinQuota(transaction, { user, importId, now });
  await insertImportFiles(transaction, importId, files);

  // Last, because it locks the Spaces, which new saves wait for.
  const categoryTargets = await restoreCategories(transaction, {
    userId,
    spaces,
    spaceIds,
    now,
  });
  await enqueueJob(transaction, continueImportJob, { importId });
  return updateStagedImport(transaction, importId, {
    totalCount,
    categoryTargets,
  });
}

/** Stores the upload's entries for a job to save. A refused upload changes nothing, and is deleted. */
export async function startImport(
  dependencies: ImportDependencies,
  user: UserRecord,
  upload: UploadedFile,
): Promise<Import> {
  const { database, fileStore, clock } = dependencies;
  try {
    await assertBelowImportLimit(database, user.id);
    return await withUploadContent(
      dependencies,
      { upload, timezone: user.timezone },
      content =>
        database.runTransaction(transaction =>
          stageImport(transaction, content, {
            user,
            upload,
            now: clock.getCurrentTime(),
          }),
        ),
    );
  } catch (error) {
    // After any other error the commit may have succeeded, so the upload stays.
    if (error instanceof ApiError) await fileStore.deleteFile(upload.ref);
    throw error;
  }
}
