import type { Item } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';
import type { IndexableItem } from '../search/indexing/listItemChunks';

export interface PipelineItem
  extends
    Required<IndexableItem>,
    Pick<
      Item,
      | 'creatorId'
      | 'kind'
      | 'source'
      | 'status'
      | 'agentChannel'
      | 'categorizedBy'
    > {
  hasUserTags: boolean;
  editCount: number;
}

export function findPipelineItem(
  queryable: Queryable,
  itemId: string,
): Promise<PipelineItem | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT id, space_id, creator_id, kind, source, status, agent_channel, categorized_by,
      has_user_tags, edit_count, title, tags, file_name, url, body, description, page_text, ocr_text
    FROM items WHERE id = ${itemId}`);
}

/** Counts either the user's imported items or the others, and stops at `limit`. */
export async function countProcessingItems(
  queryable: Queryable,
  {
    userId,
    isImport,
    limit,
  }: { userId: string; isImport: boolean; limit: number },
): Promise<number> {
  const { count } = await queryable.queryOneRow<{ count: number }>(sql`
    SELECT count(*) FROM (
      SELECT FROM items
      WHERE creator_id = ${userId} AND status = 'processing' AND (saved_via = 'import') = ${isImport}
      LIMIT ${limit}
    ) AS processing_items`);
  return count;
}

export function setItemStatus(
  queryable: Queryable,
  itemId: string,
  status: 'ready' | 'failed',
): Promise<Pick<Item, 'categoryId'> | undefined> {
  return queryable.queryFirstRow(
    sql`UPDATE items SET status = ${status} WHERE id = ${itemId} RETURNING category_id`,
  );
}
