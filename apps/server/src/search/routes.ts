import {
  searchQuerySchema,
  type SimilarItemsResponse,
} from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import { parseId } from '../http/parseId';
import { findSimilarItems } from './findSimilarItems';
import { searchItems, type SearchDependencies } from './searchItems';

export function createSearchRouter(dependencies: SearchDependencies): Router {
  const router = Router();

  router.get('/search', async (request, response) => {
    const { user } = getSession(request);
    const query = searchQuerySchema.parse(request.query);
    response.json(await searchItems(dependencies, { user, query }));
  });

  router.get('/items/:id/similar', async (request, response) => {
    const items = await findSimilarItems(dependencies, {
      userId: getSession(request).user.id,
      itemId: parseId(request.params.id),
    });
    response.json({ items } satisfies SimilarItemsResponse);
  });

  return router;
}
