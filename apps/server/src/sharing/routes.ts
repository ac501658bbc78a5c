import type {
  SharedItemResponse,
  ShareLinkListResponse,
} from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import { ApiError } from '../http/ApiError';
import { paginateList } from '../http/paginateList';
import { parseId } from '../http/parseId';
import { listItemsById } from '../items/readQueries';
import { findSharedItem, UNAVAILABLE_MESSAGE } from './findSharedItem';
import {
  findOrCreateShareLink,
  listShareLinks,
  revokeShareLink,
  type ShareLinkDependencies,
} from './manageShareLinks';

export function createShareLinkRouter(
  dependencies: ShareLinkDependencies,
): Router {
  const { database } = dependencies;
  const router = Router();

  router.post('/items/:id/share-links', async (request, response) => {
    const userId = getSession(request).user.id;
    const itemId = parseId(request.params.id);
    const link = await findOrCreateShareLink(dependencies, { userId, itemId });
    response.status(201).json(link);
  });

  router.get('/items/:id/share-links', async (request, response) => {
    const userId = getSession(request).user.id;
    const itemId = parseId(request.params.id);
    const { shareLinks, preview } = await listShareLinks(dependencies, {
      userId,
      itemId,
    });
    const { page, nextCursor } = paginateList(shareLinks, request.query);
    response.json({
      shareLinks: page,
      nextCursor,
      preview,
    } satisfies ShareLinkListResponse);
  });

  router.delete('/items/:id/share-links/:slug', async (request, response) => {
    const link = await revokeShareLink(dependencies, {
      userId: getSession(request).user.id,
      itemId: parseId(request.params.id),
      slug: request.params.slug,
    });
    response.json(link);
  });

  router.get('/shared-items/:slug', async (request, response) => {
    const userId = getSession(request).user.id;
    const sharedItem = await findSharedItem(database, request.params.slug);
    if (!sharedItem) throw new ApiError('gone', UNAVAILABLE_MESSAGE);

    const [accessibleItem] = await listItemsById(database, userId, [
      sharedItem.itemId,
    ]);
    response.json({
      preview: sharedItem.preview,
      itemId: accessibleItem?.id ?? null,
    } satisfies SharedItemResponse);
  });

  return router;
}
