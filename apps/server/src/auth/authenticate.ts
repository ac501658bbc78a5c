import type { Request, RequestHandler } from 'express';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { getBearerToken } from '../http/getBearerToken';
import type { Clock } from '../time/clock';
import { resumeSession, type Session } from './sessions';

declare module 'express-serve-static-core' {
  interface Request {
    session?: Session;
  }
}

interface AuthenticatorDependencies {
  config: { rateLimitPerMinute: number };
  database: Database;
  clock: Clock;
}

/** Refuses a request without a valid session token, or past the user's rate limit. */
export function createAuthenticator({
  config,
  database,
  clock,
}: AuthenticatorDependencies): RequestHandler {
  const requestLimit = {
    name: 'requests',
    maxCount: config.rateLimitPerMinute,
    windowMinutes: 1,
  };

  return async (request, _response, next) => {
    const token = getBearerToken(request);
    const now = clock.getCurrentTime();
    const session =
      token && (await resumeSession(database, token, { requestLimit, now }));
    if (!session) throw new ApiError('unauthenticated', 'Sign in to continue.');

    request.session = session;
    next();
  };
}

export function getSession(request: Pick<Request, 'session'>): Session {
  if (!request.session)
    throw new Error(
      'request.session is unset: mount the route after createAuthenticator',
    );
  return request.session;
}
