import { randomInt } from 'node:crypto';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
} from '@tuckaway/contract';
import { hashCode } from '../crypto/secrets';
import type { Database } from '../db/database';
import type { Email, EmailSender } from '../email/emailSender';
import { ApiError } from '../http/ApiError';
import { enforceRateLimit, type RateLimit } from '../http/rateLimit';
import { renderTemplate } from '../http/renderTemplate';
import type { Logger } from '../logging/logger';
import { addDuration } from '../time/addDuration';
import type { Clock } from '../time/clock';
import { upsertEmailCode } from './emailCodeQueries';

const CODES_PER_IP_ADDRESS: RateLimit = {
  name: 'email-codes-per-ip',
  maxCount: 100,
  windowMinutes: 60,
};
const CODES_PER_EMAIL: RateLimit = {
  name: 'email-codes-per-email',
  maxCount: 5,
  windowMinutes: 60,
};

export interface EmailCodeDependencies {
  config: { encryptionKey: Buffer };
  database: Database;
  emailSender: EmailSender;
  clock: Clock;
  logger: Logger;
}

function composeEmail(to: string, code: string): Email {
  const subject = `${code} is your Tuckaway code`;
  const notice = `It works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this email.`;
  return {
    to,
    subject,
    text: `Enter ${code} in Tuckaway to sign in.\n\n${notice}`,
    html: renderTemplate('email/signInCode', { subject, code, notice }),
  };
}

export async function sendEmailCode(
  dependencies: EmailCodeDependencies,
  { email, ipAddress }: { email: string; ipAddress: string },
): Promise<void> {
  const { config, database, emailSender, clock, logger } = dependencies;
  await enforceRateLimit(dependencies, CODES_PER_IP_ADDRESS, ipAddress);
  await enforceRateLimit(dependencies, CODES_PER_EMAIL, email);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(
    EMAIL_CODE_LENGTH,
    '0',
  );
  await upsertEmailCode(database, {
    email,
    codeHash: hashCode(config.encryptionKey, code),
    expiresAt: addDuration(clock.getCurrentTime(), {
      minutes: EMAIL_CODE_LIFETIME_MINUTES,
    }),
  });

  try {
    await emailSender.send(composeEmail(email, code));
  } catch (error) {
    logger.error({ err: error }, 'Sending a sign-in code failed');
    throw new ApiError(
      'service_unavailable',
      "We couldn't send the email. Check the address and try again.",
    );
  }
}
