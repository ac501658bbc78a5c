import type { TokenStorage } from '../../apps/mobile/src/device/tokenStorage';

const DEFAULT_API_URL = 'http://localhost:3000';

/** Moves `?apiUrl=` and `?token=` from the address into storage, for reloads. */
export function applyQueryParameters(): void {
  const url = new URL(location.href);
  const apiUrl = url.searchParams.get('apiUrl');
  const token = url.searchParams.get('token');
  if (apiUrl) sessionStorage.setItem('apiUrl', apiUrl);
  if (token) localStorage.setItem(getTokenKey(), token);

  url.searchParams.delete('apiUrl');
  url.searchParams.delete('token');
  history.replaceState(null, '', url);
}

export function readApiUrl(): string {
  return (
    sessionStorage.getItem('apiUrl') ??
    (process.env.EXPO_PUBLIC_API_URL as string | undefined) ??
    DEFAULT_API_URL
  );
}

/** One key per API, so that a token is sent only to the server that issued it. */
function getTokenKey(): string {
  return `token:${readApiUrl()}`;
}

export const tokenStorage: TokenStorage = {
  readToken: () => Promise.resolve(localStorage.getItem(getTokenKey())),
  writeToken(token) {
    localStorage.setItem(getTokenKey(), token);
    return Promise.resolve();
  },
  deleteToken() {
    localStorage.removeItem(getTokenKey());
    return Promise.resolve();
  },
};
