import { buildAppLink, ERROR_STATUS_BY_CODE } from '@tuckaway/contract';
import { Router } from 'express';
import type { AppLinkConfig } from '../../appLinks/config';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { renderTemplate } from '../../http/renderTemplate';
import type { Clock } from '../../time/clock';
import { previewInvite } from './previewInvite';

interface InvitePageDependencies {
  config: { appLinks: AppLinkConfig };
  database: Database;
  clock: Clock;
}

/** Chat previews read this page too, so it names the Space and none of its members. */
export function createInvitePageRouter({
  config,
  database,
  clock,
}: InvitePageDependencies): Router {
  const { installLinks } = config.appLinks;

  return Router().get('/invite/:token', async (request, response) => {
    const { token } = request.params;
    const now = clock.getCurrentTime();
    try {
      const { spaceName } = await previewInvite(database, { token, now });
      response.send(
        renderTemplate('pages/notice', {
          icon: 'users',
          title: `Join ${spaceName}`,
          description:
            'You’re invited to a shared Space, where everyone saves into one collection and can search all of it. If you don’t have the app yet, install it and open this link again.',
          appLink: buildAppLink('invite', token),
          installLinks,
          isForRecipient: true,
        }),
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      response.status(ERROR_STATUS_BY_CODE[error.code]).send(
        renderTemplate('pages/notice', {
          icon: 'unlink',
          title: 'Invite no longer valid',
          description: error.message,
          installLinks,
        }),
      );
    }
  });
}
