import type { SuggestionListResponse } from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import type { Database } from '../db/database';
import { parseId } from '../http/parseId';
import type { Clock } from '../time/clock';
import { acceptSuggestion, dismissSuggestion } from './closeSuggestion';
import { findOfferedSuggestion } from './suggestSubcategory';

export function createSuggestionRouter({
  database,
  clock,
}: {
  database: Database;
  clock: Clock;
}): Router {
  const router = Router();

  router.get('/categories/:id/suggestions', async (request, response) => {
    const userId = getSession(request).user.id;
    const categoryId = parseId(request.params.id);
    const suggestion = await findOfferedSuggestion(
      database,
      { userId, categoryId },
      clock.getCurrentTime(),
    );
    response.json({
      suggestions: suggestion ? [suggestion] : [],
    } satisfies SuggestionListResponse);
  });

  router.post('/suggestions/:id/accept', async (request, response) => {
    const userId = getSession(request).user.id;
    const suggestionId = parseId(request.params.id);
    const subcategory = await database.runTransaction(transaction =>
      acceptSuggestion(
        transaction,
        { userId, suggestionId },
        clock.getCurrentTime(),
      ),
    );
    response.status(201).json(subcategory);
  });

  router.post('/suggestions/:id/dismiss', async (request, response) => {
    const userId = getSession(request).user.id;
    const suggestionId = parseId(request.params.id);
    await database.runTransaction(transaction =>
      dismissSuggestion(transaction, { userId, suggestionId }),
    );
    response.status(204).end();
  });

  return router;
}
