import {
  pairBrowserRequestSchema,
  type BrowserListResponse,
} from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import { ApiError } from '../http/ApiError';
import { paginateList } from '../http/paginateList';
import { parseId } from '../http/parseId';
import {
  createPairingCode,
  pairBrowser,
  type PairingDependencies,
} from './pairing';
import { listPairedBrowsers, tryDeleteBrowserSession } from './queries';

export function createPairingRouter(dependencies: PairingDependencies): Router {
  return Router().post('/browser-sessions', async (request, response) => {
    const session = await pairBrowser(dependencies, {
      ...pairBrowserRequestSchema.parse(request.body),
      ipAddress: request.ip ?? '',
    });
    response.status(201).json(session);
  });
}

export function createPairedBrowserRouter(
  dependencies: PairingDependencies,
): Router {
  const { database } = dependencies;
  const router = Router();

  router.post('/pairing-codes', async (request, response) => {
    const userId = getSession(request).user.id;
    response.status(201).json(await createPairingCode(dependencies, userId));
  });

  router.get('/browsers', async (request, response) => {
    const browsers = await listPairedBrowsers(
      database,
      getSession(request).user.id,
    );
    const { page, nextCursor } = paginateList(browsers, request.query);
    response.json({ browsers: page, nextCursor } satisfies BrowserListResponse);
  });

  router.delete('/browsers/:id', async (request, response) => {
    const isDeleted = await tryDeleteBrowserSession(database, {
      userId: getSession(request).user.id,
      browserId: parseId(request.params.id),
    });
    if (!isDeleted)
      throw new ApiError('not_found', 'This browser is no longer paired.');
    response.status(204).end();
  });

  return router;
}
