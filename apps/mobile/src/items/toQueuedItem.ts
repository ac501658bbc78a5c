import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  deriveTitle,
  getHostSource,
  type Item,
  type ItemKind,
  type Source,
} from '@tuckaway/contract';
import type { SaveOperation } from '../offline/outbox';
import { toPartialItem } from './itemConversions';

const SOURCE_BY_KIND: Record<ItemKind, Source> = {
  link: 'web',
  note: 'note',
  image: 'photos',
  screenshot: 'photos',
  document: 'other',
};

/** Returns the item that represents a save until the server has it. */
export const toQueuedItem = weakMapMemoize(
  (
    { request, file }: SaveOperation,
    userId: string,
    personalSpaceId: string,
  ): Item => ({
    ...toPartialItem({
      id: request.id,
      spaceId: request.spaceId ?? personalSpaceId,
      creatorId: userId,
      categoryId: null,
      categoryName: null,
      categoryIcon: null,
      kind: request.kind,
      title: request.title || deriveTitle({ ...request, fileName: file?.name }),
      url: request.url ?? null,
      tags: [],
      source: request.url
        ? getHostSource(new URL(request.url).hostname)
        : SOURCE_BY_KIND[request.kind],
      savedVia: request.savedVia,
      agentChannel: null,
      liked: false,
      // The save may be a duplicate, and an edit would overwrite the existing item.
      canEdit: false,
      status: 'queued',
      thumbnailPath: null,
      savedAt: request.savedAt,
      updatedAt: request.savedAt,
    }),
    body: request.body ?? null,
    fileName: file?.name ?? null,
    fileMimeType: file?.mimeType ?? null,
    fileSize: file?.size ?? null,
  }),
);
