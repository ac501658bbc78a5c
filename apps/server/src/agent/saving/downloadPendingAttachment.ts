import type { Channel } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Database } from '../../db/database';
import {
  downloadAttachment,
  type DownloadDependencies,
} from './downloadAttachment';

export interface AttachmentDependencies extends DownloadDependencies {
  database: Database;
}

/** The pipeline step that repeats a download that failed when the item was saved. */
export async function downloadPendingAttachment(
  dependencies: AttachmentDependencies,
  itemId: string,
): Promise<void> {
  const { database, fileStore } = dependencies;
  const pending = await database.queryFirstRow<{
    channel: Channel;
    ref: string;
  }>(sql`
    SELECT agent_channel AS channel, attachment_ref AS ref FROM items
    WHERE id = ${itemId} AND attachment_ref IS NOT NULL`);
  if (!pending) return;

  const file = await downloadAttachment(dependencies, pending.channel, pending);
  const updatedCount = await database.execute(sql`
    UPDATE items
    SET file_ref = ${file.ref}, file_hash = ${file.hash}, file_size = ${file.size}, attachment_ref = NULL
    WHERE id = ${itemId} AND attachment_ref IS NOT NULL`);
  if (updatedCount === 0) await fileStore.deleteFile(file.ref);
}
