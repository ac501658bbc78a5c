import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';

export async function insertFileWrite(
  queryable: Queryable,
  fileRef: string,
): Promise<void> {
  await queryable.execute(
    sql`INSERT INTO file_writes (file_ref) VALUES (${fileRef})`,
  );
}

/**
 * Must name every column that refers to a stored file. It skips restored writes,
 * whose rows the original database may have committed after the dump.
 */
export function listUnreferencedFiles(
  queryable: Queryable,
  startedBefore: Date,
): Promise<{ fileRef: string }[]> {
  return queryable.queryRows(sql`
    SELECT file_ref FROM file_writes
    WHERE started_at < ${startedBefore} AND original_table_oid = tableoid
    EXCEPT SELECT file_ref FROM items
    EXCEPT SELECT thumbnail_ref FROM items
    EXCEPT SELECT file_ref FROM imports`);
}

export async function deleteFileWrites(
  queryable: Queryable,
  startedBefore: Date,
): Promise<void> {
  await queryable.execute(
    sql`DELETE FROM file_writes WHERE started_at < ${startedBefore}`,
  );
}
