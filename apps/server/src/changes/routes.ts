import { changesQuerySchema } from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import type { Database } from '../db/database';
import { listSpaces } from '../spaces/queries';
import type { ChangeFeed } from './changeFeed';

export function createChangeRouter(
  { database }: { database: Database },
  changeFeed: ChangeFeed,
): Router {
  return Router().get('/changes', async (request, response) => {
    const userId = getSession(request).user.id;
    const { cursor } = changesQuerySchema.parse(request.query);
    const spaces = await listSpaces(database, userId);
    response.json(
      await changeFeed.waitForChanges(cursor, [
        userId,
        ...spaces.map(space => space.id),
      ]),
    );
  });
}
