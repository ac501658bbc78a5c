import * as z from 'zod';
import { timezoneSchema, type User } from './user';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address, like name@example.com.'));

/** `POST /v1/auth/email-codes` responds with 204. */
export const sendEmailCodeRequestSchema = z.object({ email: emailSchema });
export type SendEmailCodeRequest = z.input<typeof sendEmailCodeRequestSchema>;

/** `POST /v1/auth/email-sessions` responds with a `SessionResponse`. */
export const verifyEmailCodeRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`),
      `Enter the ${EMAIL_CODE_LENGTH} digits from the email.`,
    ),
  timezone: timezoneSchema.optional(),
});
export type VerifyEmailCodeRequest = z.input<
  typeof verifyEmailCodeRequestSchema
>;

/** `PUT /v1/me/email` responds with the `User`. */
export const addEmailRequestSchema = verifyEmailCodeRequestSchema.pick({
  email: true,
  code: true,
});
export type AddEmailRequest = z.input<typeof addEmailRequestSchema>;

export interface SessionResponse {
  token: string;
  user: User;
}
