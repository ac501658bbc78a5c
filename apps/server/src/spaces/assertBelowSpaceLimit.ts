import { MAX_SPACES_PER_USER } from '@tuckaway/contract';
import type { Queryable } from '../db/database';
import { ApiError } from '../http/ApiError';
import { listSpaces } from './queries';

export async function assertBelowSpaceLimit(
  queryable: Queryable,
  userId: string,
): Promise<void> {
  const spaces = await listSpaces(queryable, userId);
  if (spaces.length >= MAX_SPACES_PER_USER) {
    throw new ApiError(
      'conflict',
      `You can be in at most ${MAX_SPACES_PER_USER} Spaces.`,
    );
  }
}
