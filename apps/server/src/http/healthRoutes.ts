import { Router } from 'express';
import sql from 'sql-template-tag';
import type { Database } from '../db/database';

export function createHealthRouter({
  database,
}: {
  database: Database;
}): Router {
  return Router().get('/health', async (_request, response) => {
    await database.execute(sql`SELECT`);
    response.json({ status: 'ok' });
  });
}
