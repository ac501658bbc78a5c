import {
  moveToSpaceRequestSchema,
  spaceRequestSchema,
  type MemberListResponse,
  type SpaceListResponse,
} from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import type { Database } from '../db/database';
import { paginateList } from '../http/paginateList';
import { parseId } from '../http/parseId';
import { requireSpace } from './access';
import { createSpace } from './createSpace';
import { deleteSpace } from './deletion/deleteSpace';
import { leaveSpace } from './leaveSpace';
import { listMembers } from './memberQueries';
import { moveItemToSpace } from './moving/moveItemToSpace';
import { listSpaces } from './queries';
import { removeMember } from './removeMember';
import { renameSpace } from './renameSpace';

export function createSpaceRouter({
  database,
}: {
  database: Database;
}): Router {
  const router = Router();

  router.get('/spaces', async (request, response) => {
    const spaces = await listSpaces(database, getSession(request).user.id);
    const { page, nextCursor } = paginateList(spaces, request.query);
    response.json({ spaces: page, nextCursor } satisfies SpaceListResponse);
  });

  router.post('/spaces', async (request, response) => {
    const ownerId = getSession(request).user.id;
    const { name } = spaceRequestSchema.parse(request.body);
    const spaceId = await database.runTransaction(transaction =>
      createSpace(transaction, { ownerId, name, isPersonal: false }),
    );
    response.status(201).json(await requireSpace(database, ownerId, spaceId));
  });

  router.get('/spaces/:id', async (request, response) => {
    const userId = getSession(request).user.id;
    const spaceId = parseId(request.params.id);
    response.json(await requireSpace(database, userId, spaceId));
  });

  router.patch('/spaces/:id', async (request, response) => {
    const userId = getSession(request).user.id;
    const spaceId = parseId(request.params.id);
    const { name } = spaceRequestSchema.parse(request.body);
    response.json(
      await database.runTransaction(transaction =>
        renameSpace(transaction, { userId, spaceId, name }),
      ),
    );
  });

  router.delete('/spaces/:id', async (request, response) => {
    const userId = getSession(request).user.id;
    const spaceId = parseId(request.params.id);
    await database.runTransaction(transaction =>
      deleteSpace(transaction, userId, spaceId),
    );
    response.status(204).end();
  });

  router.post('/spaces/:id/leave', async (request, response) => {
    const userId = getSession(request).user.id;
    const spaceId = parseId(request.params.id);
    await database.runTransaction(transaction =>
      leaveSpace(transaction, userId, spaceId),
    );
    response.status(204).end();
  });

  router.get('/spaces/:id/members', async (request, response) => {
    const spaceId = parseId(request.params.id);
    await requireSpace(database, getSession(request).user.id, spaceId);
    const members = await listMembers(database, spaceId);
    const { page, nextCursor } = paginateList(members, request.query);
    response.json({ members: page, nextCursor } satisfies MemberListResponse);
  });

  router.delete('/spaces/:id/members/:userId', async (request, response) => {
    const userId = getSession(request).user.id;
    const spaceId = parseId(request.params.id);
    const memberId = parseId(request.params.userId);
    await database.runTransaction(transaction =>
      removeMember(transaction, { userId, spaceId, memberId }),
    );
    response.status(204).end();
  });

  router.post('/items/:id/move', async (request, response) => {
    const userId = getSession(request).user.id;
    const itemId = parseId(request.params.id);
    const { spaceId } = moveToSpaceRequestSchema.parse(request.body);
    response.json(
      await database.runTransaction(transaction =>
        moveItemToSpace(transaction, { userId, itemId, spaceId }),
      ),
    );
  });

  return router;
}
