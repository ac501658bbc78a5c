import {
  emailSchema,
  PLANS,
  timezoneSchema,
  type SessionResponse,
} from '@tuckaway/contract';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { findOrCreateUser } from '../../apps/server/src/account/findOrCreateUser';
import {
  getUserByEmail,
  updateTimezone,
} from '../../apps/server/src/account/queries';
import { createSession } from '../../apps/server/src/auth/sessions';
import { enqueueSummaryBackfill } from '../../apps/server/src/pipeline/jobs';
import type { Services } from '../../apps/server/src/services';

export const testLoginSchema = z.object({
  email: emailSchema,
  plan: z.enum(PLANS).optional(),
  timezone: timezoneSchema.optional(),
});
export type TestLogin = z.infer<typeof testLoginSchema>;

/** Creates or updates the user and signs them in, with no proof of identity. */
export function createTestLogin(
  { database, clock }: Services,
  { email, plan, timezone }: TestLogin,
): Promise<SessionResponse> {
  return database.runTransaction(async transaction => {
    const { id } = await findOrCreateUser(transaction, {
      email,
      authProvider: 'email',
    });
    if (timezone) await updateTimezone(transaction, id, timezone);
    if (plan)
      await transaction.execute(
        sql`UPDATE users SET plan = ${plan}, pro_expires_at = NULL WHERE id = ${id}`,
      );
    if (plan === 'pro') await enqueueSummaryBackfill(transaction, id);
    return createSession(
      transaction,
      await getUserByEmail(transaction, email),
      clock.getCurrentTime(),
    );
  });
}
