import sql from 'sql-template-tag';
import { afterEach } from 'vitest';
import {
  createApiClient,
  getSuccessBody,
} from '../../../../test/support/createTestUser';

export async function createCode(user) {
  return getSuccessBody(await user.api.post('/v1/pairing-codes')).code;
}

export function usePairing(server) {
  // Every test pairs from the same IP address.
  afterEach(() => server.database.execute(sql`DELETE FROM rate_limits`));

  function submitCode(code) {
    return server.api.post('/v1/auth/browser-sessions', {
      code,
      browserName: 'Chrome on Linux',
    });
  }

  /** Returns an HTTP client with the browser's token. */
  async function pairBrowser(user) {
    const { token } = getSuccessBody(await submitCode(await createCode(user)));
    return createApiClient(server.url, token);
  }

  return { submitCode, pairBrowser };
}
