import {
  buildAppLink,
  buildWebLink,
  getDisplayHost,
  type ItemKind,
} from '@tuckaway/contract';
import { Router } from 'express';
import type { AppLinkConfig } from '../appLinks/config';
import type { Database } from '../db/database';
import type { FileStore } from '../files/fileStore';
import { ApiError } from '../http/ApiError';
import { renderTemplate } from '../http/renderTemplate';
import {
  findSharedItem,
  UNAVAILABLE_MESSAGE,
  type SharedItem,
} from './findSharedItem';

/** Shown for an item without an image. */
const KIND_TILES: Record<ItemKind, { icon: string; tint: string }> = {
  link: { icon: 'link', tint: 'blue' },
  note: { icon: 'notebook-pen', tint: 'yellow' },
  image: { icon: 'image', tint: 'green' },
  screenshot: { icon: 'image', tint: 'green' },
  document: { icon: 'file-text', tint: 'purple' },
};

interface SharePageConfig {
  publicUrl: string;
  appLinks: AppLinkConfig;
}

interface SharePageDependencies {
  config: SharePageConfig;
  database: Database;
  fileStore: FileStore;
}

function renderSharePage(
  { publicUrl, appLinks }: SharePageConfig,
  slug: string,
  { kind, preview }: SharedItem,
): string {
  const { title, excerpt, sourceUrl, imagePath } = preview;
  return renderTemplate('pages/sharedItem', {
    title,
    description: excerpt,
    tile: KIND_TILES[kind],
    imagePath,
    imageUrl: imagePath && publicUrl + imagePath,
    pageUrl: buildWebLink(publicUrl, 's', slug),
    source: sourceUrl && { url: sourceUrl, host: getDisplayHost(sourceUrl) },
    appLink: buildAppLink('s', slug),
    installLinks: appLinks.installLinks,
  });
}

/** Both responses keep the default `Cache-Control: no-store`, so that a revocation takes effect at once. */
export function createSharePageRouter({
  config,
  database,
  fileStore,
}: SharePageDependencies): Router {
  const router = Router();

  router.get('/s/:slug', async (request, response) => {
    const { slug } = request.params;
    const sharedItem = await findSharedItem(database, slug);
    if (sharedItem) {
      response.send(renderSharePage(config, slug, sharedItem));
      return;
    }
    response.status(410).send(
      renderTemplate('pages/notice', {
        icon: 'unlink',
        title: 'No longer available',
        description: UNAVAILABLE_MESSAGE,
        installLinks: config.appLinks.installLinks,
      }),
    );
  });

  router.get('/s/:slug/image', async (request, response) => {
    const sharedItem = await findSharedItem(database, request.params.slug);
    if (!sharedItem) throw new ApiError('gone', UNAVAILABLE_MESSAGE);
    if (!sharedItem.thumbnailRef)
      throw new ApiError('not_found', 'This save has no image.');

    const image = await fileStore.readFile(sharedItem.thumbnailRef);
    response
      .type('jpeg')
      // Web chat clients show the Open Graph image on their own origin.
      .set({
        'Cross-Origin-Resource-Policy': 'cross-origin',
        'X-Robots-Tag': 'noindex',
      })
      .send(image);
  });

  return router;
}
