import { Router } from 'express';
import type { Environment } from '../../apps/server/src/config';
import { API_URL } from '../server/addresses';
import { createFakeApple } from './createFakeApple';
import { createFakeGoogle } from './createFakeGoogle';

/**
 * The development server mounts `router` on its own port, which a phone can
 * reach. A provider with a client id in `variables` keeps its real endpoints.
 */
export async function createFakeIdentityProviders(variables: Environment) {
  const publicUrl = new URL(variables.PUBLIC_URL ?? API_URL).origin;
  const [apple, google] = await Promise.all([
    createFakeApple(publicUrl, variables.APPLE_TEAM_ID),
    createFakeGoogle(publicUrl),
  ]);

  return {
    apple,
    google,
    router: Router()
      .use('/dev/apple', apple.router)
      .use('/dev/google', google.router),
    environment: {
      ...(!variables.APPLE_SERVICES_ID && apple.environment),
      ...(!variables.GOOGLE_CLIENT_ID && google.environment),
    },
  };
}
