import type { ItemKind } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/queryable';
import type { IndexableItem } from '../../search/indexing/listItemChunks';
import type { ExtractedContent } from './extractedContent';

export interface ExtractionInput {
  kind: ItemKind;
  url: string | null;
  previewImageUrl: string | null;
  hasPageText: boolean;
  fileRef: string | null;
  fileSize: number | null;
  fileName: string | null;
  fileMimeType: string | null;
}

/** An absent value keeps the stored one. */
export interface ExtractedColumns extends Omit<
  ExtractedContent,
  'resolvedUrl' | 'thumbnail' | 'file'
> {
  resolvedUrlHash?: string;
  thumbnailRef?: string;
  fileRef?: string;
  fileHash?: string;
  fileSize?: number;
  fileName?: string;
}

export function findExtractionInput(queryable: Queryable, itemId: string) {
  return queryable.queryFirstRow<ExtractionInput>(sql`
    SELECT kind, url, preview_image_url, page_text IS NOT NULL AS has_page_text,
      file_ref, file_size, file_name, file_mime_type
    FROM items
    WHERE id = ${itemId}
  `);
}

/** Checks for a user's edits in the statement, because one may arrive during extraction. */
export function updateExtractedColumns(
  queryable: Queryable,
  itemId: string,
  columns: ExtractedColumns,
) {
  return queryable.queryFirstRow<IndexableItem>(sql`
    UPDATE items SET
      title = CASE
        WHEN has_user_title THEN title
        WHEN body <> '' THEN coalesce(${columns.title}, title)
        ELSE coalesce(${columns.title}, ${columns.fallbackTitle}, title)
      END,
      has_extracted_title = has_extracted_title OR ${columns.title !== undefined}
        OR (body IS NULL AND ${columns.fallbackTitle !== undefined}),
      page_text = CASE
        WHEN has_client_page_text THEN page_text
        ELSE coalesce(${columns.pageText}, page_text)
      END,
      description = coalesce(${columns.description}, description),
      ocr_text = coalesce(${columns.ocrText}, ocr_text),
      kind = coalesce(${columns.kind}, kind),
      source = coalesce(${columns.source}, source),
      is_video = coalesce(${columns.isVideo}, is_video),
      is_unreadable = coalesce(${columns.isUnreadable}, is_unreadable),
      resolved_url_hash = coalesce(${columns.resolvedUrlHash}, resolved_url_hash),
      thumbnail_ref = coalesce(${columns.thumbnailRef}, thumbnail_ref),
      file_ref = coalesce(${columns.fileRef}, file_ref),
      file_hash = coalesce(${columns.fileHash}, file_hash),
      file_size = coalesce(${columns.fileSize}, file_size),
      file_name = coalesce(${columns.fileName}, file_name),
      file_mime_type = coalesce(${columns.fileMimeType}, file_mime_type)
    WHERE id = ${itemId}
    RETURNING id, space_id, title, tags, body, description, page_text, ocr_text,
      file_name, url
  `);
}
