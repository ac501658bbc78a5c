import { isExtensionSave } from '@tuckaway/contract';
import { Router, type RequestHandler } from 'express';
import { getSession } from '../auth/authenticate';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { parseId } from '../http/parseId';
import { requireItem } from '../items/requireItem';

/**
 * The allow-list of a paired browser's token. `next('router')` passes a request
 * on to the API; a request that matches no line here is refused.
 */
export function createExtensionScopeGuard({
  database,
}: {
  database: Database;
}): Router {
  const allowRequest: RequestHandler = (_request, _response, next) =>
    next('router');

  const allowPhoneSession: RequestHandler = (request, _response, next) => {
    if (getSession(request).isExtension) next();
    else next('router');
  };

  const allowExtensionSave: RequestHandler = async (
    request,
    _response,
    next,
  ) => {
    const userId = getSession(request).user.id;
    const item = await requireItem(
      database,
      userId,
      parseId(request.params.id),
    );
    if (isExtensionSave(item, userId)) next('router');
    else next();
  };

  return Router()
    .use(allowPhoneSession)
    .post('/items', allowRequest)
    .get('/items/:id', allowExtensionSave)
    .patch('/items/:id', allowExtensionSave)
    .delete('/items/:id', allowExtensionSave)
    .post('/items/:id/move', allowExtensionSave)
    .get('/items/:id/thumbnail', allowRequest)
    .get('/search', allowRequest)
    .get('/spaces', allowRequest)
    .get('/spaces/:id/categories', allowRequest)
    .delete('/auth/session', allowRequest)
    .use(() => {
      throw new ApiError(
        'forbidden',
        "The browser extension can't do this. Use Tuckaway on your phone.",
      );
    });
}
