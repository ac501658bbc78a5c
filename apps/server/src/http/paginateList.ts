import { paginationSchema } from '@tuckaway/contract';
import type { Request } from 'express';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from './cursor';

const positionSchema = z.object({ offset: z.int().nonnegative() });

/**
 * Returns the requested page of a list that is short enough to read whole. A
 * query with neither `limit` nor `cursor` gets every entry.
 */
export function paginateList<Entry>(
  entries: Entry[],
  query: Request['query'],
): { page: Entry[]; nextCursor: string | null } {
  const { limit, cursor } = paginationSchema.parse(query);
  if (!query.limit && !cursor) return { page: entries, nextCursor: null };

  const offset = cursor ? decodeCursor(cursor, positionSchema).offset : 0;
  const nextOffset = offset + limit;
  return {
    page: entries.slice(offset, nextOffset),
    nextCursor:
      nextOffset < entries.length ? encodeCursor({ offset: nextOffset }) : null,
  };
}
