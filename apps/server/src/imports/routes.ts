import {
  MAX_IMPORT_ZIP_MEGABYTES,
  type ImportListResponse,
} from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import { ApiError } from '../http/ApiError';
import { paginateList } from '../http/paginateList';
import { parseId } from '../http/parseId';
import { receiveUpload } from '../http/receiveUpload';
import type { ImportDependencies } from './dependencies';
import { assertSizeWithinLimit } from './limits';
import { findImport, listRecentImports } from './queries';
import { startImport } from './staging/startImport';

// The extra megabyte is for the multipart headers.
const MAX_REQUEST_MEGABYTES = MAX_IMPORT_ZIP_MEGABYTES + 1;

export function createImportRouter(dependencies: ImportDependencies): Router {
  const { database, fileStore } = dependencies;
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
    response.status(201).json(await startImport(dependencies, user, upload));
  });

  router.get('/imports', async (request, response) => {
    const imports = await listRecentImports(
      database,
      getSession(request).user.id,
    );
    const { page, nextCursor } = paginateList(imports, request.query);
    response.json({ imports: page, nextCursor } satisfies ImportListResponse);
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
