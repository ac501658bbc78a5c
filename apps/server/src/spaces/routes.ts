import type { SpaceListResponse } from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import type { Database } from '../db/database';
import { listSpaces } from './queries';

export function createSpaceRouter({
  database,
}: {
  database: Database;
}): Router {
  const router = Router();

  router.get('/spaces', async (request, response) => {
    const spaces = await listSpaces(database, getSession(request).user.id);
    response.json({ spaces } satisfies SpaceListResponse);
  });

  return router;
}
