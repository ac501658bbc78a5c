import {
  MAX_IMPORT_ZIP_MEGABYTES,
  type ImportListResponse,
} from '@tuckaway/contract';
import { Router } from 'express';
import pLimit from 'p-limit';
import { getSession } from '../auth/authenticate';
import { ApiError } from '../http/ApiError';
import { parseId } from '../http/parseId';
import { receiveUpload } from '../http/receiveUpload';
import type { ImportDependencies } from './dependencies';
import { assertSizeWithinLimit } from './limits';
import { findImport, listRecentImports } from './queries';
import { startImport } from './staging/startImport';

// Each holds a database connection, and its file's entries in memory.
const MAX_CONCURRENT_STARTS = 2;
// The extra megabyte is for the multipart headers.
const MAX_REQUEST_MEGABYTES = MAX_IMPORT_ZIP_MEGABYTES + 1;

export function createImportRouter(dependencies: ImportDependencies): Router {
  const { database, fileStore } = dependencies;
  const limitConcurrency = pLimit(MAX_CONCURRENT_STARTS);
  const router = Router();

  router.post('/imports', async (request, response) => {
    assertSizeWithinLimit(
      Number(request.get('Content-Length') ?? 0),
      MAX_REQUEST_MEGABYTES,
    );
    const upload = await receiveUpload(request, response, {
      fileStore,
      maxMegabytes: MAX_IMPORT_ZIP_MEGABYTES,
    });
    if (!upload)
      throw new ApiError('invalid_request', 'Choose a file to import.');

    const { user } = getSession(request);
    const startedImport = await limitConcurrency(() =>
      startImport(dependencies, user, upload),
    );
    response.status(201).json(startedImport);
  });

  router.get('/imports', async (request, response) => {
    const imports = await listRecentImports(
      database,
      getSession(request).user.id,
    );
    response.json({ imports } satisfies ImportListResponse);
  });

  router.get('/imports/:id', async (request, response) => {
    const storedImport = await findImport(
      database,
      getSession(request).user.id,
      parseId(request.params.id),
    );
    if (!storedImport) throw new ApiError('not_found', 'Not found.');
    response.json(storedImport);
  });

  return router;
}
