import {
  listItemsQuerySchema,
  MAX_FILE_MEGABYTES,
  updateItemRequestSchema,
  type CreateItemResponse,
} from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import { parseId } from '../http/parseId';
import { receiveUpload } from '../http/receiveUpload';
import { deleteItem } from './deleteItem';
import { listItems } from './listItems';
import { requireItem } from './requireItem';
import { retryItem } from './retryItem';
import { saveItem, type SaveItemDependencies } from './saveItem';
import { updateItem } from './updateItem';

export function createItemRouter(dependencies: SaveItemDependencies): Router {
  const { database, fileStore } = dependencies;
  const router = Router();

  router.post('/items', async (request, response) => {
    const { user, isExtension } = getSession(request);
    const file = await receiveUpload(request, response, {
      fileStore,
      maxMegabytes: MAX_FILE_MEGABYTES,
    });
    const { item, isDuplicate, isCreated } = await saveItem(dependencies, {
      userId: user.id,
      fields: request.body,
      file,
      isExtension,
    });
    response
      .status(isCreated ? 201 : 200)
      .json({ item, isDuplicate } satisfies CreateItemResponse);
  });

  router.get('/items', async (request, response) => {
    const query = listItemsQuerySchema.parse(request.query);
    response.json(
      await listItems(database, getSession(request).user.id, query),
    );
  });

  router.get('/items/:id', async (request, response) => {
    const itemId = parseId(request.params.id);
    response.json(
      await requireItem(database, getSession(request).user.id, itemId),
    );
  });

  router.patch('/items/:id', async (request, response) => {
    const userId = getSession(request).user.id;
    const itemId = parseId(request.params.id);
    const changes = updateItemRequestSchema.parse(request.body);
    response.json(
      await database.runTransaction(transaction =>
        updateItem(transaction, { userId, itemId, changes }),
      ),
    );
  });

  router.delete('/items/:id', async (request, response) => {
    const userId = getSession(request).user.id;
    const itemId = parseId(request.params.id);
    await database.runTransaction(transaction =>
      deleteItem(transaction, userId, itemId),
    );
    response.status(204).end();
  });

  router.post('/items/:id/retry', async (request, response) => {
    const userId = getSession(request).user.id;
    const itemId = parseId(request.params.id);
    response.json(
      await database.runTransaction(transaction =>
        retryItem(transaction, userId, itemId),
      ),
    );
  });

  return router;
}
