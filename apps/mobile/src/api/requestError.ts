import {
  parseErrorResponse,
  UNKNOWN_ERROR,
  UNREACHABLE_ERROR,
  type RequestError,
} from '@tuckaway/contract';
import { isAxiosError, isCancel } from 'axios';

export type { RequestError };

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
  return parseErrorResponse(error.response.status, error.response.data);
}
