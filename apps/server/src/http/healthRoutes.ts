import { Router } from 'express';
import sql from 'sql-template-tag';
import type { Database } from '../db/database';
import { ApiError } from './ApiError';

export function createHealthRouter({
  database,
}: {
  database: Database;
}): Router {
  return Router().get('/health', async (_request, response) => {
    try {
      await database.execute(sql`SELECT`);
    } catch {
      throw new ApiError(
        'service_unavailable',
        'The database is not responding.',
      );
    }
    response.json({ status: 'ok' });
  });
}
