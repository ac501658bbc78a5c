import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database';
import type { Chunk } from '../indexing/listItemChunks';

/** Returns the chunk at `chunkIndexes[i]` of each `itemIds[i]`, if it exists. */
export function listChunks(
  queryable: Queryable,
  { itemIds, chunkIndexes }: { itemIds: string[]; chunkIndexes: number[] },
): Promise<(Chunk & { itemId: string })[]> {
  return queryable.queryRows(sql`
    SELECT item_id, chunk_index, field, text
    FROM unnest(${itemIds}::uuid[], ${chunkIndexes}::integer[]) AS requested (item_id, chunk_index)
    JOIN item_chunks USING (item_id, chunk_index)`);
}
