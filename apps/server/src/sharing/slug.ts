import { randomInt } from 'node:crypto';

// 59 random bits. There is no "-" or "_", which chats drop from the end of a link.
const SLUG_LENGTH = 10;
const SLUG_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const SLUG_PATTERN = new RegExp(`^[${SLUG_ALPHABET}]{${SLUG_LENGTH}}$`);

export function generateSlug(): string {
  return Array.from({ length: SLUG_LENGTH }, () =>
    SLUG_ALPHABET.charAt(randomInt(SLUG_ALPHABET.length)),
  ).join('');
}

export function isSlug(text: string): boolean {
  return SLUG_PATTERN.test(text);
}
