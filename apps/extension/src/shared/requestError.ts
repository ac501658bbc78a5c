import { UNKNOWN_ERROR, type RequestError } from '@tuckaway/contract';

export class ApiRequestError extends Error {
  readonly requestError: RequestError;

  constructor(requestError: RequestError) {
    super(requestError.message);
    this.requestError = requestError;
  }
}

export function toRequestError(error: unknown): RequestError {
  return error instanceof ApiRequestError ? error.requestError : UNKNOWN_ERROR;
}
