import { normalizeOneTimeCode } from '../../crypto/oneTimeCode';

// Wider than a real code, so that a mistyped one is recognized as an attempt.
const ALPHANUMERIC_WITH_DIGIT = /^(?=\D*\d)[A-Z\d]{6,12}$/;
const TWO_GROUPS = /^\w{4}-\w{4}$/;

export function isLinkCodeCandidate(text: string): boolean {
  return (
    TWO_GROUPS.test(text) ||
    ALPHANUMERIC_WITH_DIGIT.test(normalizeOneTimeCode(text))
  );
}
