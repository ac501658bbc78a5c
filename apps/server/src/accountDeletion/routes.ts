import { deleteAccountRequestSchema } from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import type { Database } from '../db/database';
import type { Clock } from '../time/clock';
import { deleteAccount } from './deleteAccount';

export function createAccountDeletionRouter({
  database,
  clock,
}: {
  database: Database;
  clock: Clock;
}): Router {
  return Router().delete('/me', async (request, response) => {
    const { user } = getSession(request);
    deleteAccountRequestSchema.parse(request.body);
    await database.runTransaction(transaction =>
      deleteAccount(transaction, user.id, clock.getCurrentTime()),
    );
    response.status(204).end();
  });
}
