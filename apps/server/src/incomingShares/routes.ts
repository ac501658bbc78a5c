import { MAX_FILE_MEGABYTES } from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../auth/authenticate';
import { receiveUpload } from '../http/receiveUpload';
import type { SaveItemDependencies } from '../items/saveItem';
import { saveIncomingShare } from './saveIncomingShare';

/** Serves the iOS share extension, which cannot run the contract's TypeScript. */
export function createIncomingShareRouter(
  dependencies: SaveItemDependencies,
): Router {
  const router = Router();

  router.post('/incoming-shares', async (request, response) => {
    const userId = getSession(request).user.id;
    const file = await receiveUpload(request, response, {
      fileStore: dependencies.fileStore,
      maxMegabytes: MAX_FILE_MEGABYTES,
    });
    response.json(
      await saveIncomingShare(dependencies, {
        userId,
        fields: request.body,
        file,
      }),
    );
  });

  return router;
}
