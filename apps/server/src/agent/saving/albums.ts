import { sanitizeText } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database';
import type { QueueEntry } from '../chatQueue';
import type { InboundEvent, InboundMessage } from '../inbound/inboundEvent';
import { inboundQueue } from '../inbound/inboundQueue';

// An album has at most 10 parts; other events can be queued between them.
const MAX_SCANNED_ENTRY_COUNT = 30;

/** If `entry` is part of an album, merges the album's queued parts into one message. */
export async function collectAlbumParts(
  queryable: Queryable,
  entry: QueueEntry<InboundEvent>,
): Promise<{ entryIds: number[]; message: InboundMessage } | undefined> {
  const albumId =
    entry.payload.type === 'message' ? entry.payload.albumId : undefined;
  if (albumId === undefined) return undefined;

  const entries = await inboundQueue.listEntries(
    queryable,
    entry,
    MAX_SCANNED_ENTRY_COUNT,
  );
  const parts = entries.flatMap(({ id, payload }) =>
    payload.type === 'message' && payload.albumId === albumId
      ? [{ entryId: id, ...payload }]
      : [],
  );
  const captions = new Set(parts.map(part => part.text).filter(Boolean));
  return {
    entryIds: parts.map(part => part.entryId),
    message: {
      type: 'message',
      albumId,
      text: [...captions].join('\n'),
      hiddenUrls: parts.flatMap(part => part.hiddenUrls),
      attachments: parts.flatMap(part => part.attachments),
    },
  };
}

interface AlbumKey {
  userId: string;
  albumId: string;
}

/** Finds an album whose earlier parts have already been counted as a message. */
export function findCountedAlbum(
  queryable: Queryable,
  { userId, albumId }: AlbumKey,
): Promise<{ caption: string } | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT caption FROM agent_albums WHERE user_id = ${userId} AND album_id = ${albumId}`);
}

export async function insertCountedAlbum(
  queryable: Queryable,
  { userId, albumId, caption, now }: AlbumKey & { caption: string; now: Date },
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO agent_albums (user_id, album_id, caption, received_at)
    VALUES (${userId}, ${albumId}, ${sanitizeText(caption)}, ${now})`);
}
