import axios, { type AxiosInstance } from 'axios';
import { toRequestError, type RequestError } from './phoneModules';
import { readSession, storedPairing } from './storage';

// Chrome stops a service worker whose request has no response after 30 s.
const REQUEST_TIMEOUT_MS = 25_000;

/** A response of `unauthenticated` marks the pairing of `token` as revoked. */
export function createHttpClient(token?: string): AxiosInstance {
  const client = axios.create({
    adapter: 'fetch',
    baseURL: SERVER_ORIGIN,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(null, async (error: unknown) => {
    const isRevoked = toRequestError(error).code === 'unauthenticated';
    if (isRevoked && token && (await readSession())?.token === token) {
      await storedPairing.write({ status: 'revoked' });
    }
    throw error;
  });
  return client;
}

/** Whether the server refused the request itself, so that an automatic retry is pointless. */
export function isRefusal({ code }: RequestError): boolean {
  return ![
    null,
    'unauthenticated',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ].includes(code);
}
