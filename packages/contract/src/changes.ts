import * as z from 'zod';

export const CHANGE_TOPICS = [
  'account',
  'browsers',
  'categories',
  'channels',
  'imports',
  'items',
  'notifications',
  'reminders',
  'shareLinks',
  'spaces',
] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/** The longest time that `GET /v1/changes` holds a request open. */
export const CHANGE_POLL_TIMEOUT_MS = 25_000;

export const changesQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
});

/**
 * `GET /v1/changes` is a long poll: it responds once data visible to the caller
 * has changed after `cursor`, or with no topics at the timeout. A missing or
 * expired cursor gets an immediate response with every topic.
 */
export interface ChangesResponse {
  cursor: string;
  topics: ChangeTopic[];
}
