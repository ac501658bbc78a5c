import {
  idSchema,
  timestampSchema,
  type ItemListResponse,
  type listItemsQuerySchema,
} from '@tuckaway/contract';
import { z } from 'zod';
import type { Queryable } from '../db/database';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { requireSpace } from '../spaces/access';
import { listItemPage } from './readQueries';

const positionSchema = z.object({ savedAt: timestampSchema, id: idSchema });

export async function listItems(
  queryable: Queryable,
  userId: string,
  { cursor, limit, ...filter }: z.output<typeof listItemsQuerySchema>,
): Promise<ItemListResponse> {
  const before = cursor ? decodeCursor(cursor, positionSchema) : undefined;
  // One row past the page shows whether another page follows.
  const rows = await listItemPage(queryable, {
    ...filter,
    userId,
    before,
    limit: limit + 1,
  });
  if (rows.length === 0 && filter.spaceId)
    await requireSpace(queryable, userId, filter.spaceId);

  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem
      ? encodeCursor({ savedAt: lastItem.savedAt, id: lastItem.id })
      : null,
  };
}
