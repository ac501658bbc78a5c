import * as z from 'zod';
import type { Plan } from './limits';

export type AuthProvider = 'apple' | 'google' | 'email';

export interface Usage {
  saveCount: number;
  /** `null` means unlimited. */
  saveLimit: number | null;
  savesResetAt: string;
  agentMessageCount: number;
  agentMessageLimit: number;
}

export interface User {
  id: string;
  /** `null` when Apple or Google proved no address. */
  email: string | null;
  authProvider: AuthProvider;
  /** The effective plan: `free` once `proExpiresAt` has passed. */
  plan: Plan;
  proExpiresAt: string | null;
  /** The subscription renews by itself at `proExpiresAt`. */
  isProRenewing: boolean;
  timezone: string;
  personalSpaceId: string;
  createdAt: string;
  /** A deleted account has no session, so no response has a date here. */
  deletedAt: null;
  usage: Usage;
}

function isTimeZoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timezoneSchema = z
  .string()
  .max(100, { abort: true })
  .refine(isTimeZoneName, 'Use an IANA time zone name, such as Europe/Lisbon.');

export const updateUserRequestSchema = z.object({ timezone: timezoneSchema });
export type UpdateUserRequest = z.input<typeof updateUserRequestSchema>;

export const DELETE_CONFIRMATION = 'DELETE';

/** `DELETE /v1/me` responds with 204. */
export const deleteAccountRequestSchema = z.object({
  confirmation: z.literal(
    DELETE_CONFIRMATION,
    `Type ${DELETE_CONFIRMATION} to confirm.`,
  ),
});
export type DeleteAccountRequest = z.input<typeof deleteAccountRequestSchema>;
