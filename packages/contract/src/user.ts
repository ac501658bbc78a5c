import { z } from 'zod';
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
  email: string;
  authProvider: AuthProvider;
  /** The effective plan: `free` once `proExpiresAt` has passed. */
  plan: Plan;
  proExpiresAt: string | null;
  /** The subscription renews by itself at `proExpiresAt`. */
  isProRenewing: boolean;
  timezone: string;
  personalSpaceId: string;
  createdAt: string;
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
