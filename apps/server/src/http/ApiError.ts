import type { ErrorCode } from '@tuckaway/contract';

/** An expected refusal. Clients show `message` to the user. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
