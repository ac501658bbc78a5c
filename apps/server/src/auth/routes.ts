import {
  sendEmailCodeRequestSchema,
  verifyEmailCodeRequestSchema,
} from '@tuckaway/contract';
import { Router } from 'express';
import type { Database } from '../db/database';
import { getSession } from './authenticate';
import { sendEmailCode, type EmailCodeDependencies } from './sendEmailCode';
import { deleteSession } from './sessionQueries';
import { verifyEmailCode } from './verifyEmailCode';

export function createEmailSignInRouter(
  dependencies: EmailCodeDependencies,
): Router {
  const router = Router();

  router.post('/email-codes', async (request, response) => {
    const { email } = sendEmailCodeRequestSchema.parse(request.body);
    await sendEmailCode(dependencies, { email, ipAddress: request.ip ?? '' });
    response.status(204).end();
  });

  router.post('/email-sessions', async (request, response) => {
    const credentials = verifyEmailCodeRequestSchema.parse(request.body);
    response.status(201).json(await verifyEmailCode(dependencies, credentials));
  });

  return router;
}

export function createSignOutRouter({
  database,
}: {
  database: Database;
}): Router {
  return Router().delete('/auth/session', async (request, response) => {
    await deleteSession(database, getSession(request).id);
    response.status(204).end();
  });
}
