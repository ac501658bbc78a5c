import axios, {
  isAxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import { toRequestError } from './requestError';

export const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  onUnauthenticated: () => void;
  onReachability: (isReachable: boolean) => void;
}

export function createAuthorizationHeaders(token: string) {
  return { Authorization: `Bearer ${token}` };
}

export function createHttpClient({
  apiUrl,
  getToken,
  onUnauthenticated,
  onReachability,
}: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A proxy's web page with status 200 must not confirm a save or enter the cache.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  function getAuthorization() {
    const token = getToken();
    return token && createAuthorizationHeaders(token).Authorization;
  }

  /** A late 401 for an earlier session must not end the current one. */
  function isCurrentSession({ headers }: InternalAxiosRequestConfig) {
    const authorization = getAuthorization();
    return (
      authorization !== undefined && headers.Authorization === authorization
    );
  }

  client.interceptors.request.use(request => {
    request.headers.Authorization ??= getAuthorization();
    return request;
  });

  client.interceptors.response.use(
    response => {
      onReachability(true);
      return response;
    },
    (error: unknown) => {
      if (toRequestError(error).isUnreachable) {
        onReachability(false);
      } else if (isAxiosError(error) && error.response) {
        onReachability(true);
        const { status, config } = error.response;
        if (status === 401 && isCurrentSession(config)) {
          onUnauthenticated();
        }
      }
      throw error;
    },
  );

  return client;
}
