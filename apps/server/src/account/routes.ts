import {
  addEmailRequestSchema,
  updateUserRequestSchema,
} from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import type { EmailCodeDependencies } from '../auth/sendEmailCode';
import { addEmail } from './addEmail';
import { describeUser } from './describeUser';
import { updateTimezone } from './queries';

export function createAccountRouter(
  dependencies: EmailCodeDependencies,
): Router {
  const { database, clock } = dependencies;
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

  router.put('/me/email', async (request, response) => {
    const { user } = getSession(request);
    const { email, code } = addEmailRequestSchema.parse(request.body);
    await addEmail(dependencies, user, { email, code });
    response.json(
      await describeUser(database, { ...user, email }, clock.getCurrentTime()),
    );
  });

  return router;
}
