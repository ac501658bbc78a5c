import { randomInt } from 'node:crypto';

// Without 0, 1, I, L and O, which are easily confused.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_LENGTH = 4;

// Wider than a real code, so that a mistyped one is recognized as an attempt.
const ALPHANUMERIC_WITH_DIGIT = /^(?=\D*\d)[A-Z\d]{6,12}$/;
const TWO_GROUPS = /^\w{4}-\w{4}$/;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

/** Returns a code such as K7QM-4XPD. It always has a digit, so it never spells a word. */
export function generateLinkCode(): string {
  const code = `${generateGroup()}-${generateGroup()}`;
  return /\d/.test(code) ? code : generateLinkCode();
}

/** Removes case, spacing, periods, dashes and invisible formatting characters. */
export function normalizeLinkCode(text: string): string {
  return text.replace(/[\s.\p{Pd}\p{Cf}]/gu, '').toUpperCase();
}

export function isLinkCodeCandidate(text: string): boolean {
  return (
    TWO_GROUPS.test(text) ||
    ALPHANUMERIC_WITH_DIGIT.test(normalizeLinkCode(text))
  );
}
