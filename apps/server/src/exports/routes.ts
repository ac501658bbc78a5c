import { pipeline } from 'node:stream/promises';
import type { ExportSummary } from '@tuckaway/contract';
import { Router } from 'express';
import { DateTime } from 'luxon';
import type { UserRecord } from '../account/user';
import { getSession } from '../auth/authenticate';
import { enforceRateLimit, type RateLimit } from '../http/rateLimit';
import {
  createExportStream,
  type ExportDependencies,
} from './createExportStream';
import { countExportedItems } from './queries';

const EXPORT_LIMIT: RateLimit = {
  name: 'export',
  maxCount: 20,
  windowMinutes: 60,
};

export function createExportRouter(dependencies: ExportDependencies): Router {
  const { database, clock } = dependencies;
  const router = Router();

  function getFileName({ timezone }: UserRecord): string {
    const now = DateTime.fromJSDate(clock.getCurrentTime(), { zone: timezone });
    return `tuckaway-${now.toFormat('yyyy-MM-dd')}.zip`;
  }

  router.get('/export/summary', async (request, response) => {
    const { user } = getSession(request);
    const counts = await countExportedItems(database, user.id);
    response.json({
      fileName: getFileName(user),
      ...counts,
    } satisfies ExportSummary);
  });

  router.get('/export', async (request, response) => {
    const { user } = getSession(request);
    await enforceRateLimit(dependencies, EXPORT_LIMIT, user.id);
    const stream = await createExportStream(dependencies, user.id);
    await pipeline(stream, response.attachment(getFileName(user)));
  });

  return router;
}
