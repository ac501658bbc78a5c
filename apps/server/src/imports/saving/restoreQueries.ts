import sql from 'sql-template-tag';
import type { Transaction } from '../../db/database';
import type { NewItemRow } from '../../items/saveQueries';
import type { RestoredState } from '../importEntry';

/** An item whose category is missing goes to Other, unless the pipeline has yet to sort it. */
export async function updateRestoredColumns(
  transaction: Transaction,
  itemId: string,
  { state, file }: { state: RestoredState; file: Partial<NewItemRow> },
): Promise<void> {
  const selectCategory = sql`SELECT id FROM categories WHERE space_id = items.space_id`;
  await transaction.execute(sql`
    UPDATE items SET
      status = ${state.status},
      category_id = coalesce(
        (${selectCategory} AND id = ${state.categoryId}),
        (${selectCategory} AND system_key = 'other' AND ${state.status !== 'processing'})
      ),
      categorized_by = ${state.categorizedBy},
      has_user_title = ${state.hasUserTitle},
      has_extracted_title = ${state.hasExtractedTitle},
      has_user_tags = ${state.hasUserTags},
      source = ${state.source},
      saved_via = ${state.savedVia},
      agent_channel = ${state.agentChannel},
      is_unreadable = ${state.isUnreadable},
      is_video = ${state.isVideo},
      summary = ${state.summary},
      is_summarizable = ${state.summary !== null},
      ocr_text = ${state.ocrText},
      file_ref = ${file.fileRef},
      file_hash = ${file.fileHash},
      file_size = ${file.fileSize},
      file_name = ${file.fileName},
      file_mime_type = ${file.fileMimeType}
    WHERE id = ${itemId}`);
}
