import { MAX_IMPORT_TEXT_MEGABYTES, type Import } from '@tuckaway/contract';
import pLimit from 'p-limit';
import type { UserRecord } from '../../account/user';
import type { Queryable, Transaction } from '../../db/database';
import type { FileStore } from '../../files/fileStore';
import { ApiError } from '../../http/ApiError';
import type { UploadedFile } from '../../http/receiveUpload';
import { enqueueJob } from '../../jobs/job';
import type { ImportDependencies } from '../dependencies';
import { continueImportJob } from '../jobs';
import { assertEntryCountWithinLimit, assertSizeWithinLimit } from '../limits';
import { formatLine } from '../parsing/entryFields';
import type { ParsedUpload } from '../parsing/importParser';
import { countRunningImports } from '../queries';
import { isZipFile } from '../zipArchive';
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

// Each one keeps its upload in the file store.
const MAX_RUNNING_IMPORTS = 5;

// Each start holds a database connection, and its parsed entries on disk.
const limitConcurrency = pLimit(2);

/** These refusals do not wait for the parser. */
async function assertUploadSize(
  fileStore: FileStore,
  upload: UploadedFile,
): Promise<void> {
  if (upload.size === 0)
    throw new ApiError('invalid_request', 'This file is empty.');
  if (!(await isZipFile(fileStore, upload)))
    assertSizeWithinLimit(upload.size, MAX_IMPORT_TEXT_MEGABYTES);
}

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
  chunks: AsyncIterable<string>,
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
  { spaces, entryChunks, fileChunks }: ParsedUpload,
  { user, upload, now }: { user: UserRecord; upload: UploadedFile; now: Date },
): Promise<Import> {
  const { id: userId, personalSpaceId } = user;
  const { id: importId } = await insertImport(transaction, {
    userId,
    upload,
    fileName: formatLine(upload.name),
    now,
  });
  const spaceIds = await restoreSpaces(transaction, user, spaces);
  const totalCount = await stageEntries(transaction, entryChunks, {
    importId,
    spaceIds,
    personalSpaceId,
  });
  await assertWithinQuota(transaction, { user, importId, now });
  for await (const chunk of fileChunks)
    await insertImportFiles(transaction, importId, chunk);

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
  { database, fileStore, importParser, clock }: ImportDependencies,
  user: UserRecord,
  upload: UploadedFile,
): Promise<Import> {
  const storeParsedUpload = (parsedUpload: ParsedUpload) =>
    database.runTransaction(transaction =>
      stageImport(transaction, parsedUpload, {
        user,
        upload,
        now: clock.getCurrentTime(),
      }),
    );
  try {
    await assertUploadSize(fileStore, upload);
    return await limitConcurrency(async () => {
      await assertBelowImportLimit(database, user.id);
      return importParser.withParsedUpload(
        { upload, timezone: user.timezone },
        storeParsedUpload,
      );
    });
  } catch (error) {
    // After any other error the commit may have succeeded, so the upload stays.
    if (error instanceof ApiError) await fileStore.deleteFile(upload.ref);
    throw error;
  }
}
