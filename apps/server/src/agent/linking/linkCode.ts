import { normalizeOneTimeCode } from '../../crypto/oneTimeCode';

// Wider than a real code, so that a mistyped one is recognized as an attempt.
const ALPHANUMERIC_WITH_DIGIT = /^(?=\D*\d)[A-Z\d]{6,12}$/;
const TWO_GROUPS = /^\w{4}-\w{4}$/;
// The lookarounds exclude a part of a URL or of a longer identifier.
const EMBEDDED_GROUPS = /(?<![\w/=-])\w{4}-\w{4}(?![\w/-])/g;

function isLinkCodeCandidate(text: string): boolean {
  return (
    TWO_GROUPS.test(text) ||
    ALPHANUMERIC_WITH_DIGIT.test(normalizeOneTimeCode(text))
  );
}

/**
 * Returns the part of `text` that resembles a code. In a linked chat, several
 * words are a note, such as "Buy 2 eggs". In an unlinked chat they can hold a
 * code, because WhatsApp lets the user edit the prefilled text.
 */
export function findLinkCodeCandidate(
  text: string,
  { isLinked }: { isLinked: boolean },
): string | undefined {
  if (isLinked && /\s/.test(text.trim())) return undefined;
  return (
    text.match(EMBEDDED_GROUPS)?.find(groups => /\d/.test(groups)) ??
    (isLinkCodeCandidate(text) ? text : undefined)
  );
}
