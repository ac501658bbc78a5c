import type { TokenStorage } from '../../apps/mobile/src/device/tokenStorage';

export function createFakeTokenStorage(initialToken?: string): TokenStorage {
  let token = initialToken ?? null;

  return {
    readToken: () => Promise.resolve(token),
    writeToken(nextToken) {
      token = nextToken;
      return Promise.resolve();
    },
    deleteToken() {
      token = null;
      return Promise.resolve();
    },
  };
}
