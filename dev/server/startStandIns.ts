import type { Environment } from '../../apps/server/src/config';
import { startFakeStores } from '../billing/startFakeStores';
import { startFakeChatProviders } from '../chat/startFakeChatProviders';
import { createFakeIdentityProviders } from '../identity/createFakeIdentityProviders';
import { createPushCapture } from '../push/createFakePushSender';
import { startSmtpCapture } from './startSmtpCapture';

/** Starts the local stand-ins for outside services. */
export async function startStandIns(variables: Environment = {}) {
  const smtpCapture = await startSmtpCapture();
  const chat = await startFakeChatProviders(variables);
  const stores = await startFakeStores();
  const identity = await createFakeIdentityProviders(variables);

  return {
    smtpCapture,
    chat,
    stores,
    identity,
    pushCapture: createPushCapture(),
    /** The variables that point the server at the stand-ins. */
    environment: {
      SMTP_URL: smtpCapture.url,
      ...chat.environment,
      ...stores.environment,
      ...identity.environment,
    },
    async stop() {
      await Promise.all([smtpCapture.stop(), chat.stop(), stores.stop()]);
    },
  };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
