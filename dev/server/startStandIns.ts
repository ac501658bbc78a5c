import type { Environment } from '../../apps/server/src/config';
import { startFakeChatProviders } from '../chat/startFakeChatProviders';
import { createPushCapture } from '../push/createFakePushSender';
import { startSmtpCapture } from './startSmtpCapture';

/** Starts the local stand-ins for outside services. */
export async function startStandIns(variables: Environment = {}) {
  const smtpCapture = await startSmtpCapture();
  const chat = await startFakeChatProviders(variables);

  return {
    smtpCapture,
    chat,
    pushCapture: createPushCapture(),
    /** The variables that point the server at the stand-ins. */
    environment: {
      SMTP_URL: smtpCapture.url,
      ...chat.environment,
    },
    async stop() {
      await Promise.all([smtpCapture.stop(), chat.stop()]);
    },
  };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
