import { randomInt } from 'node:crypto';
import { hashCode } from './secrets';

// Without 0, 1, I, L and O, which are easily confused.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_LENGTH = 4;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

/** Returns a code such as K7QM-4XPD. It always has a digit, so it never spells a word. */
export function generateOneTimeCode(): string {
  const code = `${generateGroup()}-${generateGroup()}`;
  return /\d/.test(code) ? code : generateOneTimeCode();
}

/** Removes case, spacing, periods, dashes and invisible formatting characters. */
export function normalizeOneTimeCode(text: string): string {
  return text.replace(/[\s.\p{Pd}\p{Cf}]/gu, '').toUpperCase();
}

export function hashOneTimeCode(encryptionKey: Buffer, text: string): string {
  return hashCode(encryptionKey, normalizeOneTimeCode(text));
}
