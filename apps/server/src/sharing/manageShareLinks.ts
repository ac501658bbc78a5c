import {
  buildWebLink,
  type ShareLink,
  type ShareLinkListResponse,
} from '@tuckaway/contract';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { requireItem, requireLockedItem } from '../items/requireItem';
import {
  assertCanManageShareLink,
  canManageShareLink,
  requireLockedSpace,
} from '../spaces/access';
import type { Clock } from '../time/clock';
import { buildSharePreview } from './buildSharePreview';
import {
  findPreviewSource,
  findShareLinkRow,
  insertShareLink,
  listLiveShareLinkRows,
  markShareLinkRevoked,
  type ShareLinkRow,
} from './queries';
import { generateSlug, isSlug } from './slug';

export interface ShareLinkDependencies {
  config: { publicUrl: string };
  database: Database;
  clock: Clock;
}

interface ItemScope {
  userId: string;
  itemId: string;
}

function toShareLink(publicUrl: string, row: ShareLinkRow): ShareLink {
  return { ...row, url: buildWebLink(publicUrl, 's', row.slug) };
}

/** Returns the user's live link to the item, and creates it if there is none. */
export function findOrCreateShareLink(
  { config, database, clock }: ShareLinkDependencies,
  { userId, itemId }: ItemScope,
): Promise<ShareLink> {
  return database.runTransaction(async transaction => {
    // Without the locks, a concurrent removal or move would miss the new link.
    const { spaceId } = await requireItem(transaction, userId, itemId);
    await requireLockedSpace(transaction, userId, spaceId);
    await requireLockedItem(transaction, userId, itemId);

    const rows = await listLiveShareLinkRows(transaction, itemId);
    const row =
      rows.find(candidate => candidate.userId === userId) ??
      (await insertShareLink(transaction, {
        itemId,
        userId,
        slug: generateSlug(),
        createdAt: clock.getCurrentTime().toISOString(),
      }));
    return toShareLink(config.publicUrl, row);
  });
}

export async function listShareLinks(
  { config, database }: ShareLinkDependencies,
  { userId, itemId }: ItemScope,
): Promise<Omit<ShareLinkListResponse, 'nextCursor'>> {
  const item = await requireItem(database, userId, itemId);
  const source = await findPreviewSource(database, itemId);
  if (!source)
    throw new ApiError('not_found', 'This save has just been deleted.');

  const rows = await listLiveShareLinkRows(database, itemId);
  return {
    shareLinks: rows
      .filter(row => canManageShareLink(item, row, userId))
      .map(row => toShareLink(config.publicUrl, row)),
    preview: buildSharePreview(source, item.thumbnailPath),
  };
}

/** Also succeeds for a link that is already revoked. */
export async function revokeShareLink(
  { config, database }: ShareLinkDependencies,
  { userId, itemId, slug }: ItemScope & { slug: string },
): Promise<ShareLink> {
  const item = await requireItem(database, userId, itemId);
  const row = isSlug(slug) ? await findShareLinkRow(database, slug) : undefined;
  if (row?.itemId !== item.id)
    throw new ApiError('not_found', "This link doesn't exist.");

  assertCanManageShareLink(item, row, userId);
  await markShareLinkRevoked(database, row.id);
  return toShareLink(config.publicUrl, { ...row, revoked: true });
}
