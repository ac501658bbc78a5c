import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import type { Database } from '../db/database';
import type { FileStore } from '../files/fileStore';
import { ApiError } from '../http/ApiError';
import { parseId } from '../http/parseId';
import { findThumbnailRef } from './readQueries';
import { requireItem } from './requireItem';

export function createItemFileRouter({
  database,
  fileStore,
}: {
  database: Database;
  fileStore: FileStore;
}): Router {
  const router = Router();

  router.get('/items/:id/file', async (request, response) => {
    const item = await requireItem(
      database,
      getSession(request).user.id,
      parseId(request.params.id),
    );
    if (!item.fileRef)
      throw new ApiError('not_found', 'This save has no file.');

    // As an attachment, an uploaded HTML or SVG file never runs on this origin.
    response.attachment(item.fileName ?? undefined);
    response.set({
      'Content-Type': item.fileMimeType,
      'Content-Length': item.fileSize,
    });
    await pipeline(fileStore.createReadStream(item.fileRef), response);
  });

  router.get('/items/:id/thumbnail', async (request, response) => {
    const row = await findThumbnailRef(
      database,
      getSession(request).user.id,
      parseId(request.params.id),
    );
    if (!row) throw new ApiError('not_found', 'Not found.');

    const image = await fileStore.readFile(row.thumbnailRef);
    response
      .type('jpeg')
      .set('Cache-Control', 'private, max-age=31536000, immutable')
      .send(image);
  });

  return router;
}
