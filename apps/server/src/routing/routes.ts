import type { RoutingRuleListResponse } from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { paginateList } from '../http/paginateList';
import { parseId } from '../http/parseId';
import { deleteRuleGroup, listRoutingRules } from './queries';

export function createRoutingRouter({
  database,
}: {
  database: Database;
}): Router {
  const router = Router();

  router.get('/routing-rules', async (request, response) => {
    const rules = await listRoutingRules(database, getSession(request).user.id);
    const { page, nextCursor } = paginateList(rules, request.query);
    response.json({
      rules: page,
      nextCursor,
    } satisfies RoutingRuleListResponse);
  });

  router.delete('/routing-rules/:id', async (request, response) => {
    const deletedCount = await deleteRuleGroup(database, {
      userId: getSession(request).user.id,
      ruleId: parseId(request.params.id),
    });
    if (deletedCount === 0)
      throw new ApiError('not_found', 'This rule no longer exists.');
    response.status(204).end();
  });

  return router;
}
