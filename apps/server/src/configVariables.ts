import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { StartupError } from './logging/StartupError';

/** An outside service's address, without a trailing slash. */
export const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .overwrite(url => url.replace(/\/$/, ''));

/** The schema's output is the result of `parseText`. It reports `message` if that throws. */
export function createParsingSchema<Value>(
  parseText: (text: string) => Value,
  message: string,
) {
  function canParse(text: string): boolean {
    try {
      parseText(text);
      return true;
    } catch {
      return false;
    }
  }
  return z.string().refine(canParse, message).transform(parseText);
}

/** Accepts `\n` for a line break, so that the key fits on one line. */
export const privateKeySchema = createParsingSchema(
  pem => createPrivateKey(pem.replaceAll('\\n', '\n')),
  'Expected a private key in PEM format',
);

/** Reads a variable that is optional until another variable enables its service. */
export function requireVariable<
  Variables,
  Name extends keyof Variables & string,
>(variables: Variables, name: Name): NonNullable<Variables[Name]> {
  const value = variables[name];
  if (value) return value;
  throw new StartupError(`${name} is required when that service is enabled.`);
}
