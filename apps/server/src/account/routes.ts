import { updateUserRequestSchema } from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import type { Database } from '../db/database';
import type { Clock } from '../time/clock';
import { describeUser } from './describeUser';
import { updateTimezone } from './queries';

export function createAccountRouter({
  database,
  clock,
}: {
  database: Database;
  clock: Clock;
}): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    const { user } = getSession(request);
    response.json(await describeUser(database, user, clock.getCurrentTime()));
  });

  router.patch('/me', async (request, response) => {
    const { user } = getSession(request);
    const { timezone } = updateUserRequestSchema.parse(request.body);
    await updateTimezone(database, user.id, timezone);
    response.json(
      await describeUser(
        database,
        { ...user, timezone },
        clock.getCurrentTime(),
      ),
    );
  });

  return router;
}
