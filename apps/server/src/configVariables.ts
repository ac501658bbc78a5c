import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { StartupError } from './logging/StartupError';

/** An outside service's address, without a trailing slash. */
export const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .overwrite(url => url.replace(/\/$/, ''));

/** Accepts `\n` for a line break, so that the key fits on one line. */
export const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('Expected a private key in PEM format');
    return z.NEVER;
  }
});

/** Reads a variable that is optional until another variable enables its service. */
export function requireVariable<
  Variables,
  Name extends keyof Variables & string,
>(variables: Variables, name: Name): NonNullable<Variables[Name]> {
  const value = variables[name];
  if (value) return value;
  throw new StartupError(`${name} is required when that service is enabled.`);
}
