import { errorResponseSchema, type ErrorCode } from '@tuckaway/contract';
import { isAxiosError, isCancel } from 'axios';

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

const UNREACHABLE_ERROR: RequestError = {
  code: null,
  message: "Can't reach Tuckaway. Check your connection.",
  isUnreachable: true,
};

const UNKNOWN_ERROR: RequestError = {
  code: null,
  message: 'Something went wrong. Try again.',
  isUnreachable: false,
};

export const NOT_FOUND_ERROR: RequestError = {
  code: 'not_found',
  message: "This was deleted, or you don't have access to it.",
  isUnreachable: false,
};

function isRequestError(error: unknown): error is RequestError {
  return error instanceof Object && 'isUnreachable' in error;
}

export function toRequestError(error: unknown): RequestError {
  if (isRequestError(error)) {
    // JSON.stringify omits the `message` of an Error instance.
    const { code, message, isUnreachable } = error;
    return { code, message, isUnreachable };
  }
  if (isCancel(error) || !isAxiosError<unknown>(error)) return UNKNOWN_ERROR;
  if (!error.response) return UNREACHABLE_ERROR;

  const body = errorResponseSchema.safeParse(error.response.data);
  if (body.success) return { ...body.data.error, isUnreachable: false };
  return GATEWAY_STATUSES.includes(error.response.status)
    ? UNREACHABLE_ERROR
    : UNKNOWN_ERROR;
}
