import { buildAppLink, DEEP_LINK_TARGETS, idSchema } from '@tuckaway/contract';
import { Router } from 'express';
import { renderTemplate } from '../http/renderTemplate';
import {
  buildAndroidAssociation,
  buildAppleAssociation,
} from './associationFiles';
import type { AppLinkConfig } from './config';

const LINK_PAGES = [
  { target: 'item', title: 'This save opens in the app' },
  { target: 'category', title: 'This category opens in the app' },
  { target: 'space', title: 'This Space opens in the app' },
  { target: 'reminder', title: 'This reminder opens in the app' },
] as const;

const LINK_PAGE_DESCRIPTION =
  'It stays private: only people with access can see what’s inside.';

const HOME_PAGE = {
  title: 'Save anything. Find it in your own words.',
  description: 'Tuckaway sorts your links, screenshots and notes for you.',
};

const INCOMPLETE_LINK_PAGE = {
  icon: 'unlink',
  title: 'This link is incomplete',
  description: 'Check that you copied all of it.',
};

/**
 * Mounted after the share and invite pages. The link pages read no data, so
 * they do not reveal whether an id exists.
 */
export function createAppLinkRouter({
  config,
}: {
  config: { appLinks: AppLinkConfig };
}): Router {
  const { appleTeamId, androidFingerprints, installLinks } = config.appLinks;
  const router = Router();

  if (appleTeamId) {
    router.get(
      '/.well-known/apple-app-site-association',
      (_request, response) => {
        response.json(buildAppleAssociation(appleTeamId));
      },
    );
  }

  if (androidFingerprints) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json(buildAndroidAssociation(androidFingerprints));
    });
  }

  router.get('/', (_request, response) => {
    response.send(renderTemplate('pages/home', { ...HOME_PAGE, installLinks }));
  });

  for (const { target, title } of LINK_PAGES) {
    router.get(`/${target}/:id`, (request, response, next) => {
      const { data: id } = idSchema.safeParse(request.params.id);
      if (!id) {
        next();
        return;
      }
      response.send(
        renderTemplate('pages/notice', {
          icon: 'smartphone',
          title,
          description: LINK_PAGE_DESCRIPTION,
          // Safari keeps a link to the page's own host, so this one uses the app's scheme.
          appLink: buildAppLink(target, id),
          installLinks,
        }),
      );
    });
  }

  const linkPrefixes = DEEP_LINK_TARGETS.map(target => `/${target}`);
  router.use(linkPrefixes, (_request, response) => {
    response.status(404).send(
      renderTemplate('pages/notice', {
        ...INCOMPLETE_LINK_PAGE,
        installLinks,
      }),
    );
  });

  return router;
}
