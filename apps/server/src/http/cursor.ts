import type { ZodType } from 'zod';
import { ApiError } from './ApiError';

export function encodeCursor(position: object): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(
  cursor: string,
  positionSchema: ZodType<Position>,
): Position {
  try {
    return positionSchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ApiError(
      'invalid_request',
      'cursor: Pass the nextCursor of the previous page.',
    );
  }
}
