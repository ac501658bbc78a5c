import * as z from 'zod';

/** PostgreSQL returns UUIDs in lower case; Swift generates them in upper case. */
export const idSchema = z.guid().toLowerCase();

function isSupportedYear(timestamp: string): boolean {
  const year = new Date(timestamp).getUTCFullYear();
  return year >= 1970 && year <= 9999;
}

/** An ISO 8601 instant. The output is in UTC: PostgreSQL rejects offsets past 15:59. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isSupportedYear, 'Use a date from 1970 to 9999.')
  .transform(timestamp => new Date(timestamp).toISOString());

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
