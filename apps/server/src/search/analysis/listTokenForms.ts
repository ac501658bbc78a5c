import { tokenizeText, type Token, type UnstemmedToken } from './tokenizeText';

const PART_BOUNDARY_PATTERN =
  /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L}{3})(?=\p{N})|(?<=\p{N})(?=\p{L}{3})/u;
/** Longer words before a hyphen are rarely written without it. */
const MAX_JOINED_PREFIX_LENGTH = 4;

/** Whether `token` is several words without spaces, such as "TaxReturn2024". */
export function hasParts(text: string, token: UnstemmedToken): boolean {
  const tokenText = text.slice(token.start, token.end);
  // The first test is several times faster, and rules out most words.
  return /.[^a-z]/.test(tokenText) && PART_BOUNDARY_PATTERN.test(tokenText);
}

function splitToken(text: string, token: Token): Token[] {
  if (!hasParts(text, token)) return [];

  const tokenText = text.slice(token.start, token.end);
  let end = token.start;
  return tokenText.split(PART_BOUNDARY_PATTERN).flatMap(partText => {
    const start = end;
    end += partText.length;
    return tokenizeText(partText).map(part => ({ ...part, start, end }));
  });
}

function joinTokens(
  text: string,
  token: Token,
  nextToken: UnstemmedToken | undefined,
): Token[] {
  const isHyphenated =
    text[token.end] === '-' && nextToken?.start === token.end + 1;
  if (!isHyphenated || token.word.length > MAX_JOINED_PREFIX_LENGTH) return [];
  return tokenizeText(token.word + nextToken.word)
    .slice(0, 1)
    .map(joinedToken => ({
      ...joinedToken,
      start: token.start,
      end: nextToken.end,
    }));
}

/**
 * Returns `token` and the other words that find it in `text`: the parts of
 * "TaxReturn2024", or "wifi" for "Wi-Fi".
 */
export function listTokenForms(
  text: string,
  token: Token,
  nextToken: UnstemmedToken | undefined,
): Token[] {
  return [
    token,
    ...joinTokens(text, token, nextToken),
    ...splitToken(text, token),
  ];
}
