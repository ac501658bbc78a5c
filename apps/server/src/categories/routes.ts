import {
  createCategoryRequestSchema,
  updateCategoryRequestSchema,
  type CategoryListResponse,
} from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import type { Database } from '../db/database';
import { paginateList } from '../http/paginateList';
import { parseId } from '../http/parseId';
import { requireSpace } from '../spaces/access';
import type { Clock } from '../time/clock';
import { createCategory } from './createCategory';
import { deleteCategory } from './deleteCategory';
import { listCategories } from './queries';
import { updateCategory } from './updateCategory';

export function createCategoryRouter({
  database,
  clock,
}: {
  database: Database;
  clock: Clock;
}): Router {
  const router = Router();

  router.get('/spaces/:id/categories', async (request, response) => {
    const spaceId = parseId(request.params.id);
    await requireSpace(database, getSession(request).user.id, spaceId);
    const categories = await listCategories(database, spaceId);
    const { page, nextCursor } = paginateList(categories, request.query);
    response.json({
      categories: page,
      nextCursor,
    } satisfies CategoryListResponse);
  });

  router.post('/spaces/:id/categories', async (request, response) => {
    const spaceId = parseId(request.params.id);
    const fields = createCategoryRequestSchema.parse(request.body);
    const category = await database.runTransaction(transaction =>
      createCategory(transaction, {
        ...fields,
        userId: getSession(request).user.id,
        spaceId,
        parentId: fields.parentId ?? null,
        createdBy: 'user',
        now: clock.getCurrentTime(),
      }),
    );
    response.status(201).json(category);
  });

  router.patch('/categories/:id', async (request, response) => {
    const userId = getSession(request).user.id;
    const categoryId = parseId(request.params.id);
    const changes = updateCategoryRequestSchema.parse(request.body);
    response.json(
      await database.runTransaction(transaction =>
        updateCategory(transaction, { userId, categoryId }, changes),
      ),
    );
  });

  router.delete('/categories/:id', async (request, response) => {
    const userId = getSession(request).user.id;
    const categoryId = parseId(request.params.id);
    await database.runTransaction(transaction =>
      deleteCategory(transaction, { userId, categoryId }),
    );
    response.status(204).end();
  });

  return router;
}
