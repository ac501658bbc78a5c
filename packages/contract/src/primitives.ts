import { z } from 'zod';

/** PostgreSQL returns UUIDs in lower case; Swift generates them in upper case. */
export const idSchema = z.guid().toLowerCase();

/** An ISO 8601 instant with `Z` or an offset, from 1970 on. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(timestamp => Date.parse(timestamp) >= 0, 'Use a date from 1970 on.');

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export const paginationSchema = z.object({
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(500).optional(),
});
