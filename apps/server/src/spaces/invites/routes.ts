import type { InviteListResponse } from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../../auth/authenticate';
import { paginateList } from '../../http/paginateList';
import { parseId } from '../../http/parseId';
import { acceptInvite } from './acceptInvite';
import {
  createInvite,
  listInvites,
  revokeInvite,
  type InviteDependencies,
} from './manageInvites';
import { previewInvite } from './previewInvite';

export function createInviteRouter(dependencies: InviteDependencies): Router {
  const { database, clock } = dependencies;
  const router = Router();

  router.post('/spaces/:id/invites', async (request, response) => {
    const userId = getSession(request).user.id;
    const spaceId = parseId(request.params.id);
    const invite = await createInvite(dependencies, { userId, spaceId });
    response.status(201).json(invite);
  });

  router.get('/spaces/:id/invites', async (request, response) => {
    const userId = getSession(request).user.id;
    const spaceId = parseId(request.params.id);
    const invites = await listInvites(dependencies, { userId, spaceId });
    const { page, nextCursor } = paginateList(invites, request.query);
    response.json({ invites: page, nextCursor } satisfies InviteListResponse);
  });

  router.delete('/spaces/:id/invites/:inviteId', async (request, response) => {
    await revokeInvite(dependencies, {
      userId: getSession(request).user.id,
      spaceId: parseId(request.params.id),
      inviteId: parseId(request.params.inviteId),
    });
    response.status(204).end();
  });

  router.get('/invites/:token', async (request, response) => {
    const userId = getSession(request).user.id;
    const { token } = request.params;
    const now = clock.getCurrentTime();
    response.json(await previewInvite(database, { token, userId, now }));
  });

  router.post('/invites/:token/accept', async (request, response) => {
    const userId = getSession(request).user.id;
    const { token } = request.params;
    const now = clock.getCurrentTime();
    response.json(
      await database.runTransaction(transaction =>
        acceptInvite(transaction, { token, userId, now }),
      ),
    );
  });

  return router;
}
