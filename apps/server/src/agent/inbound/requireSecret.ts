import type { Request, RequestHandler } from 'express';
import { isSameSecret } from '../../crypto/secrets';
import { ApiError } from '../../http/ApiError';

export function requireSecret(
  expectedSecret: string,
  readSecret: (request: Request) => string | undefined,
): RequestHandler {
  return (request, _response, next) => {
    if (!isSameSecret(readSecret(request) ?? '', expectedSecret)) {
      throw new ApiError('unauthenticated', 'The secret is missing or wrong.');
    }
    next();
  };
}
