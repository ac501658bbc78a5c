import type { Item, ShareLink } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';

// A public request never reads a whole document. This holds more words than the summary threshold.
const TEXT_PREFIX_LENGTH = 12_000;

export type ShareLinkRow = Omit<ShareLink, 'url'>;

const LINK_COLUMNS = sql`id, item_id, user_id, slug, created_at, revoked`;

export function listLiveShareLinkRows(
  queryable: Queryable,
  itemId: string,
): Promise<ShareLinkRow[]> {
  return queryable.queryRows(sql`
    SELECT ${LINK_COLUMNS} FROM share_links
    WHERE item_id = ${itemId} AND NOT revoked
    ORDER BY created_at, id`);
}

export function findShareLinkRow(
  queryable: Queryable,
  slug: string,
): Promise<ShareLinkRow | undefined> {
  return queryable.queryFirstRow(
    sql`SELECT ${LINK_COLUMNS} FROM share_links WHERE slug = ${slug}`,
  );
}

export function insertShareLink(
  queryable: Queryable,
  { itemId, userId, slug, createdAt }: Omit<ShareLinkRow, 'id' | 'revoked'>,
): Promise<ShareLinkRow> {
  return queryable.queryOneRow(sql`
    INSERT INTO share_links (item_id, user_id, slug, created_at)
    VALUES (${itemId}, ${userId}, ${slug}, ${createdAt})
    RETURNING ${LINK_COLUMNS}`);
}

export async function markShareLinkRevoked(
  queryable: Queryable,
  linkId: string,
): Promise<void> {
  await queryable.execute(
    sql`UPDATE share_links SET revoked = true WHERE id = ${linkId}`,
  );
}

export interface PreviewSource extends Pick<
  Item,
  | 'id'
  | 'kind'
  | 'title'
  | 'url'
  | 'fileName'
  | 'summary'
  | 'description'
  | 'body'
  | 'pageText'
  | 'ocrText'
> {
  hasUserTitle: boolean;
  hasExtractedTitle: boolean;
  thumbnailRef: string | null;
}

export function findPreviewSource(
  queryable: Queryable,
  itemId: string,
): Promise<PreviewSource | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT id, kind, title, has_user_title, has_extracted_title,
      url, file_name, thumbnail_ref, summary, description,
      substr(body, 1, ${TEXT_PREFIX_LENGTH}) AS body,
      substr(page_text, 1, ${TEXT_PREFIX_LENGTH}) AS page_text,
      substr(ocr_text, 1, ${TEXT_PREFIX_LENGTH}) AS ocr_text
    FROM items WHERE id = ${itemId}`);
}
