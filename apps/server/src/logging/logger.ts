import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/**
 * Keeps only the fields that cannot hold content or credentials. Database
 * errors carry row values, and HTTP client errors carry request headers.
 */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
