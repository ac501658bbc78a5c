import { idSchema } from '@tuckaway/contract';
import { z } from 'zod';
import { decodeCursor } from '../http/cursor';

const countSchema = z.int().min(0);

const searchCursorSchema = z.object({
  after: z.object({ score: z.number(), saveTime: z.number(), id: idSchema }),
  firstPageStatistics: z
    .object({ itemCounts: z.array(countSchema), exactMatchCount: countSchema })
    .optional(),
});

export type SearchCursor = Partial<z.output<typeof searchCursorSchema>>;

export function decodeSearchCursor(cursor: string | undefined): SearchCursor {
  return cursor ? decodeCursor(cursor, searchCursorSchema) : {};
}
