import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './account/routes';
import { createAccountDeletionRouter } from './accountDeletion/routes';
import { createInboundRouter } from './agent/inbound/routes';
import { createChannelRouter } from './agent/linking/routes';
import { createAppLinkRouter } from './appLinks/routes';
import { createAuthenticator, getSession } from './auth/authenticate';
import { createEmailSignInRouter, createSignOutRouter } from './auth/routes';
import { createStoreNotificationRouter } from './billing/notificationRoutes';
import { createBillingRouter } from './billing/routes';
import { createCategoryRouter } from './categories/routes';
import type { ChangeFeed } from './changes/changeFeed';
import { createChangeRouter } from './changes/routes';
import {
  createPairedBrowserRouter,
  createPairingRouter,
} from './extension/routes';
import { createExtensionScopeGuard } from './extension/tokenScope';
import { createExportRouter } from './exports/routes';
import { ApiError } from './http/ApiError';
import { createJsonParser } from './http/createJsonParser';
import { createErrorHandler } from './http/errorHandler';
import { createHealthRouter } from './http/healthRoutes';
import { createRequestLogger } from './http/requestLogger';
import { createProviderSignInRouter } from './identity/routes';
import { createImportRouter } from './imports/routes';
import { createIncomingShareRouter } from './incomingShares/routes';
import { createItemFileRouter } from './items/fileRoutes';
import { createItemRouter } from './items/routes';
import { createPushRouter } from './push/routes';
import { createReminderRouter } from './reminders/routes';
import { createRoutingRouter } from './routing/routes';
import { createSearchRouter } from './search/routes';
import type { Services } from './services';
import { createSharePageRouter } from './sharing/pageRoutes';
import { createShareLinkRouter } from './sharing/routes';
import { createInvitePageRouter } from './spaces/invites/pageRoutes';
import { createInviteRouter } from './spaces/invites/routes';
import { createSpaceRouter } from './spaces/routes';
import { createSuggestionRouter } from './suggestions/routes';

const MAX_ANONYMOUS_BODY_SIZE = '1mb';

export function createApp(services: Services, changeFeed: ChangeFeed): Express {
  const app = express();
  app.set('trust proxy', services.config.trustedProxies);
  app.disable('etag');
  app.use(createRequestLogger(services.logger), helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createHealthRouter(services));
  app.use(createSharePageRouter(services));
  app.use(createInvitePageRouter(services));
  app.use(createAppLinkRouter(services));
  app.use(createInboundRouter(services));
  app.use(createStoreNotificationRouter(services));

  app.use(
    '/v1/auth',
    express.json({ limit: MAX_ANONYMOUS_BODY_SIZE }),
    createEmailSignInRouter(services),
    createProviderSignInRouter(services),
    createPairingRouter(services),
  );

  app.use(
    '/v1',
    createAuthenticator(services),
    createExtensionScopeGuard(services),
    createJsonParser(request => getSession(request).user.id),
    createItemRouter(services),
    createItemFileRouter(services),
    createChangeRouter(services, changeFeed),
    createSpaceRouter(services),
    createIncomingShareRouter(services),
    createCategoryRouter(services),
    createSuggestionRouter(services),
    createRoutingRouter(services),
    createChannelRouter(services),
    createSearchRouter(services),
    createReminderRouter(services),
    createPushRouter(services),
    createInviteRouter(services),
    createShareLinkRouter(services),
    createImportRouter(services),
    createExportRouter(services),
    createAccountDeletionRouter(services),
    createBillingRouter(services),
    createPairedBrowserRouter(services),
    createAccountRouter(services),
    createSignOutRouter(services),
  );

  app.use(() => {
    throw new ApiError('not_found', 'Not found.');
  });
  app.use(createErrorHandler(services.logger));
  return app;
}
