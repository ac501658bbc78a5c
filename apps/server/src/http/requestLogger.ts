import type { Request, RequestHandler } from 'express';
import type { Logger } from '../logging/logger';

/** The URL holds search queries and tokens, so only the route's pattern is logged. */
function getRoutePattern(request: Request): string | undefined {
  return (request.route as { path: string } | undefined)?.path;
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      logger.info(
        {
          method: request.method,
          route: getRoutePattern(request),
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request completed',
      );
    });
    next();
  };
}
