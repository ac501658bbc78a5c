import { idSchema } from '@tuckaway/contract';
import { ApiError } from './ApiError';

/** A malformed id in a path names nothing, so it is a 404. */
export function parseId(pathParameter: unknown): string {
  const { data: id } = idSchema.safeParse(pathParameter);
  if (!id) throw new ApiError('not_found', 'Not found.');
  return id;
}
