import cors from 'cors';
import express, { type Express } from 'express';
import { createErrorHandler } from '../../apps/server/src/http/errorHandler';
import type { Services } from '../../apps/server/src/services';
import { createConsoleRouter } from './createConsoleRouter';
import { createTestLogin, testLoginSchema } from './createTestLogin';
import type { StandIns } from './startStandIns';

// The browser preview has its own port, and thus another origin.
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Serves the development routes in front of the API. */
export function createDevApp(
  api: Express,
  services: Services,
  standIns: StandIns,
): Express {
  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN, maxAge: 3600 }));

  app.post('/dev/sessions', express.json(), async (request, response) => {
    const { token, user } = await createTestLogin(
      services,
      testLoginSchema.parse(request.body),
    );
    response.json({ token, userId: user.id });
  });

  app.get('/dev/sent-messages', (_request, response) => {
    response.json({
      replies: standIns.chat.transcript.listReplies(),
      pushNotifications: standIns.pushCapture.notifications,
      emails: standIns.smtpCapture.emails,
    });
  });

  app.use(standIns.identity.router);
  app.use('/dev', standIns.stores.checkoutRouter);
  app.use('/dev', createConsoleRouter(services.config.publicUrl, standIns));
  app.use('/dev', createErrorHandler(services.logger));
  return app.use(api);
}
