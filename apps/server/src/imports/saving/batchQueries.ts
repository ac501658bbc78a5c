import type { ImportProblem, Item } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../../db/database';
import type { CategoryTarget, ImportEntry } from '../importEntry';
import { SELECT_SAME_NOTE } from '../selectSameNote';
import type { ZipEntry } from '../zipArchive';

// A batch holds the user's lock, so these bound how long a new save waits.
export const MAX_BATCH_ENTRY_COUNT = 25;
const MAX_BATCH_BYTES = 100_000;

const MAX_STORED_PROBLEM_COUNT = 100;

export interface RunningImport {
  userId: string;
  fileRef: string;
  fileSize: number;
}

export function findRunningImport(
  queryable: Queryable,
  importId: string,
): Promise<RunningImport | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT user_id, file_ref, file_size FROM imports WHERE id = ${importId} AND state = 'running'`);
}

export interface StagedEntry {
  sequenceNumber: number;
  spaceId: string;
  entry: ImportEntry;
  isSavedNote: boolean;
  categoryTarget: CategoryTarget | null;
  /** The item's file in the upload. */
  zipEntry: ZipEntry | null;
}

export function listNextBatch(
  queryable: Queryable,
  importId: string,
): Promise<StagedEntry[]> {
  return queryable.queryRows(sql`
    SELECT sequence_number, space_id, entry,
      EXISTS (${SELECT_SAME_NOTE}) AS is_saved_note,
      (
        SELECT category_targets -> (entry #>> '{item,restored,categoryId}') FROM imports WHERE id = ${importId}
      ) AS category_target,
      (
        SELECT zip_entry FROM import_files
        WHERE import_id = ${importId} AND path = normalize(entry #>> '{item,file,path}')
      ) AS zip_entry
    FROM (
      SELECT *, sum(byte_count) OVER (ORDER BY sequence_number) - byte_count AS preceding_byte_count
      FROM import_entries
      WHERE import_id = ${importId}
      ORDER BY sequence_number
      LIMIT ${MAX_BATCH_ENTRY_COUNT}
    ) AS import_entries
    WHERE preceding_byte_count < ${MAX_BATCH_BYTES}
    ORDER BY sequence_number`);
}

/** Returns false if another job has saved the batch. */
export async function tryDeleteBatch(
  transaction: Transaction,
  importId: string,
  batch: StagedEntry[],
): Promise<boolean> {
  const sequenceNumbers = batch.map(entry => entry.sequenceNumber);
  const rowCount = await transaction.execute(sql`
    DELETE FROM import_entries WHERE import_id = ${importId} AND sequence_number = ANY (${sequenceNumbers}::bigint[])`);
  return rowCount > 0;
}

export interface BatchResult {
  createdIds: string[];
  duplicateCount: number;
  failures: ImportProblem[];
  warnings: ImportProblem[];
}

export async function addBatchResult(
  transaction: Transaction,
  importId: string,
  { createdIds, duplicateCount, failures, warnings }: BatchResult,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE imports SET
      created_count = created_count + ${createdIds.length},
      duplicate_count = duplicate_count + ${duplicateCount},
      failed_count = failed_count + ${failures.length},
      warning_count = warning_count + ${warnings.length},
      failures = (failures || ${failures}::jsonb[])[:${MAX_STORED_PROBLEM_COUNT}],
      warnings = (warnings || ${warnings}::jsonb[])[:${MAX_STORED_PROBLEM_COUNT}]
    WHERE id = ${importId}`);
}

/** Counts the remaining entries as failed. A trigger deletes the upload. */
export async function markImportEnded(
  queryable: Queryable,
  importId: string,
  state: 'completed' | 'failed',
): Promise<void> {
  await queryable.execute(sql`
    WITH deleted_entries AS (DELETE FROM import_entries WHERE import_id = ${importId}),
      deleted_files AS (DELETE FROM import_files WHERE import_id = ${importId})
    UPDATE imports SET
      state = ${state},
      failed_count = total_count - created_count - duplicate_count,
      file_ref = NULL,
      category_targets = DEFAULT
    WHERE id = ${importId} AND state = 'running'`);
}

export async function insertSavedBatch(
  queryable: Queryable,
  importId: string,
  itemIds: string[],
): Promise<void> {
  await queryable.execute(
    sql`INSERT INTO import_batches (import_id, item_ids) VALUES (${importId}, ${itemIds})`,
  );
}

export function deleteSavedBatches(
  queryable: Queryable,
  importId: string,
): Promise<{ itemIds: string[] }[]> {
  return queryable.queryRows(
    sql`DELETE FROM import_batches WHERE import_id = ${importId} RETURNING item_ids`,
  );
}

export function listItemStatuses(
  queryable: Queryable,
  itemIds: string[],
): Promise<Pick<Item, 'id' | 'creatorId' | 'status'>[]> {
  return queryable.queryRows(
    sql`SELECT id, creator_id, status FROM items WHERE id = ANY (${itemIds}::uuid[])`,
  );
}
