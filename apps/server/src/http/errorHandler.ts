import {
  BYTES_PER_MEGABYTE,
  ERROR_STATUS_BY_CODE,
  type ErrorResponse,
} from '@tuckaway/contract';
import type { ErrorRequestHandler } from 'express';
import { z, ZodError } from 'zod';
import { isTransientError } from '../db/isTransientError';
import type { Logger } from '../logging/logger';
import { ApiError } from './ApiError';

const OUTAGE_RETRY_AFTER_SECONDS = 5;

/** The errors that Express and its body parsers raise for a malformed request. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

function describeFirstIssue({ issues: [issue] }: ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

function convertClientError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError)
    return new ApiError('invalid_request', describeFirstIssue(error));

  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (clientError?.limit) {
    const limitMegabytes = clientError.limit / BYTES_PER_MEGABYTE;
    return new ApiError(
      'payload_too_large',
      `The request is larger than the limit of ${limitMegabytes} MB.`,
    );
  }
  return clientError && new ApiError('invalid_request', clientError.message);
}

function convertServerError(error: unknown): ApiError {
  return isTransientError(error)
    ? new ApiError(
        'service_unavailable',
        "Tuckaway isn't available right now. Try again in a moment.",
        OUTAGE_RETRY_AFTER_SECONDS,
      )
    : new ApiError(
        'internal_error',
        'Something went wrong on our side. Try again.',
      );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const refusal = convertClientError(error);
    if (!refusal) logger.error({ err: error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }

    const { code, message, retryAfterSeconds } =
      refusal ?? convertServerError(error);
    if (retryAfterSeconds)
      response.set('Retry-After', String(retryAfterSeconds));
    response
      .status(ERROR_STATUS_BY_CODE[code])
      .json({ error: { code, message } } satisfies ErrorResponse);
  };
}
