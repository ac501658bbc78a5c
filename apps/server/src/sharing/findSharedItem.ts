import type { ItemKind, SharePreview } from '@tuckaway/contract';
import type { Queryable } from '../db/database';
import { buildSharePreview } from './buildSharePreview';
import { findPreviewSource, findShareLinkRow } from './queries';
import { isSlug } from './slug';

export const UNAVAILABLE_MESSAGE =
  'The link was revoked, or the save was deleted. Ask the person who sent it for a new one.';

export interface SharedItem {
  itemId: string;
  kind: ItemKind;
  thumbnailRef: string | null;
  preview: SharePreview;
}

/** Returns nothing for an unknown or revoked `slug`, and for a deleted item. */
export async function findSharedItem(
  queryable: Queryable,
  slug: string,
): Promise<SharedItem | undefined> {
  if (!isSlug(slug)) return undefined;
  const link = await findShareLinkRow(queryable, slug);
  if (!link || link.revoked) return undefined;
  const source = await findPreviewSource(queryable, link.itemId);
  if (!source) return undefined;

  return {
    itemId: source.id,
    kind: source.kind,
    thumbnailRef: source.thumbnailRef,
    preview: buildSharePreview(source, `/s/${slug}/image`),
  };
}
