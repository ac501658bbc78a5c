import {
  ERROR_STATUS_BY_CODE,
  isErrorResponse,
  type ErrorCode,
} from './errors';

/** A failed request, as a client stores and shows it. */
export interface RequestError {
  /** The server's code; `null` when the failure did not come from the API. */
  code: ErrorCode | null;
  /** A sentence for the user. */
  message: string;
  /** No response came from the API: no network, a timeout or a stopped server. */
  isUnreachable: boolean;
}

/** A reverse proxy responds with one of these when the API is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export const UNREACHABLE_ERROR: RequestError = {
  code: null,
  message: "Can't reach Tuckaway. Check your connection.",
  isUnreachable: true,
};

export const UNKNOWN_ERROR: RequestError = {
  code: null,
  message: 'Something went wrong. Try again.',
  isUnreachable: false,
};

export function parseErrorResponse(
  status: number,
  body: unknown,
): RequestError {
  if (isErrorResponse(body)) {
    const { code, message } = body.error;
    return { code, message, isUnreachable: false };
  }
  return GATEWAY_STATUSES.includes(status) ? UNREACHABLE_ERROR : UNKNOWN_ERROR;
}

/** Whether the server rejected the request itself, so that resending cannot help. */
export function isRefusal({ code }: RequestError): boolean {
  return (
    code !== null &&
    code !== 'rate_limited' &&
    code !== 'unauthenticated' &&
    ERROR_STATUS_BY_CODE[code] < 500
  );
}
