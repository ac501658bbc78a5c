import type { ErrorCode } from '@tuckaway/contract';
import type { RequestError } from '../api/requestError';

/** A save that the device itself refuses. */
export class SaveError extends Error implements RequestError {
  readonly code: ErrorCode | null;
  readonly isUnreachable = false;

  constructor(code: ErrorCode | null, message: string | undefined) {
    super(message);
    this.code = code;
  }
}
