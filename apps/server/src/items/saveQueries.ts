import type {
  Channel,
  Item,
  ItemKind,
  SavedVia,
  Source,
} from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';
import { selectItemDetails } from './readQueries';

interface SaveRequestKey {
  userId: string;
  requestId: string;
}

interface SaveOutcome {
  itemId: string;
  isDuplicate: boolean;
}

type SaveRequestState = (SaveOutcome | { itemId: null }) & {
  /** Whether an item of any user has the request's id. */
  isIdInUse: boolean;
};

/** `itemId` is null for a new request. */
export function getSaveRequestState(
  queryable: Queryable,
  { userId, requestId }: SaveRequestKey,
): Promise<SaveRequestState> {
  return queryable.queryOneRow(sql`
    SELECT item_id, is_duplicate, is_id_in_use
    FROM (SELECT EXISTS (SELECT FROM items WHERE id = ${requestId})) AS request (is_id_in_use)
    LEFT JOIN save_requests ON user_id = ${userId} AND request_id = ${requestId}`);
}

export async function insertSaveOutcome(
  queryable: Queryable,
  { userId, requestId, itemId, isDuplicate }: SaveRequestKey & SaveOutcome,
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO save_requests (user_id, request_id, item_id, is_duplicate)
    VALUES (${userId}, ${requestId}, ${itemId}, ${isDuplicate})`);
}

export interface NewItemRow {
  id: string;
  spaceId: string;
  creatorId: string;
  kind: ItemKind;
  source: Source;
  savedVia: SavedVia;
  agentChannel?: Channel;
  savedAt: Date;
  title: string;
  hasUserTitle: boolean;
  tags: string[];
  description?: string;
  body?: string;
  pageText?: string;
  url?: string;
  urlHash?: string;
  previewImageUrl?: string;
  fileRef?: string;
  fileHash?: string;
  fileName?: string;
  fileMimeType?: string;
  fileSize?: number;
  attachmentRef?: string;
}

export function findDuplicate(
  queryable: Queryable,
  {
    spaceId,
    urlHash,
    fileHash,
  }: Pick<NewItemRow, 'spaceId' | 'urlHash' | 'fileHash'>,
): Promise<{ id: string } | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT id FROM items WHERE space_id = ${spaceId} AND url_hash = ${urlHash}
    UNION ALL
    SELECT id FROM items WHERE space_id = ${spaceId} AND resolved_url_hash = ${urlHash}
    UNION ALL
    SELECT id FROM items WHERE space_id = ${spaceId} AND file_hash = ${fileHash}
    LIMIT 1`);
}

export function insertItem(
  queryable: Queryable,
  row: NewItemRow,
): Promise<Item> {
  const insert = sql`
    INSERT INTO items (
      id, space_id, creator_id, kind, source, saved_via, agent_channel, saved_at,
      title, has_user_title, body, page_text, has_client_page_text,
      tags, has_user_tags, description,
      url, url_hash, preview_image_url,
      file_ref, file_hash, file_name, file_mime_type, file_size, attachment_ref
    ) VALUES (
      ${row.id}, ${row.spaceId}, ${row.creatorId}, ${row.kind}, ${row.source}, ${row.savedVia}, ${row.agentChannel}, ${row.savedAt},
      ${row.title}, ${row.hasUserTitle}, ${row.body}, ${row.pageText}, ${row.pageText !== undefined},
      ${row.tags}, ${row.tags.length > 0}, ${row.description},
      ${row.url}, ${row.urlHash}, ${row.previewImageUrl},
      ${row.fileRef}, ${row.fileHash}, ${row.fileName}, ${row.fileMimeType}, ${row.fileSize}, ${row.attachmentRef}
    )
    RETURNING *`;
  return queryable.queryOneRow(sql`
    WITH new_item AS (${insert}) ${selectItemDetails(sql`new_item`, row.creatorId)}`);
}
