import { parseErrorResponse, UNREACHABLE_ERROR } from '@tuckaway/contract';
import { ApiRequestError } from './requestError';
import { readSession, storedPairing } from './storage';

// Chrome stops a service worker whose request has no response after 30 s.
const REQUEST_TIMEOUT_MS = 25_000;

interface ApiRequest {
  method?: 'POST' | 'PATCH' | 'DELETE';
  /** Sent as JSON unless it is `FormData`. */
  body?: object;
  signal?: AbortSignal;
}

async function markPairingRevoked(token: string): Promise<void> {
  if ((await readSession())?.token === token)
    await storedPairing.write({ status: 'revoked' });
}

/** A failed request throws an `ApiRequestError`. One that is `unauthenticated` also ends the pairing of `token`. */
export function createApiClient(token?: string) {
  async function sendRequest(
    path: string,
    { method, body, signal }: ApiRequest = {},
  ): Promise<Response> {
    const isFormData = body instanceof FormData;
    const headers = new Headers();
    if (token) headers.set('Authorization', `Bearer ${token}`);
    if (body && !isFormData) headers.set('Content-Type', 'application/json');
    const timeout = AbortSignal.timeout(REQUEST_TIMEOUT_MS);

    const response = await fetch(SERVER_ORIGIN + path, {
      method,
      headers,
      body: isFormData ? body : JSON.stringify(body),
      signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
    }).catch(() => {
      throw new ApiRequestError(UNREACHABLE_ERROR);
    });
    if (response.ok) return response;

    const errorBody: unknown = await response.json().catch(() => undefined);
    const error = parseErrorResponse(response.status, errorBody);
    if (token && error.code === 'unauthenticated')
      await markPairingRevoked(token);
    throw new ApiRequestError(error);
  }

  async function fetchJson<Body>(
    path: string,
    request?: ApiRequest,
  ): Promise<Body> {
    const response = await sendRequest(path, request);
    return (await response.json()) as Body;
  }

  return { sendRequest, fetchJson };
}

export type ApiClient = ReturnType<typeof createApiClient>;
