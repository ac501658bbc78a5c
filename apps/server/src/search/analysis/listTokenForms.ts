import { tokenizeText, type Token } from './tokenizeText';

const PART_BOUNDARY_PATTERN =
  /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L}{3})(?=\p{N})|(?<=\p{N})(?=\p{L}{3})/u;
/** Longer words before a hyphen are rarely written without it. */
const MAX_JOINED_PREFIX_LENGTH = 4;

function splitToken(text: string, token: Token): Token[] {
  const tokenText = text.slice(token.start, token.end);
  if (!PART_BOUNDARY_PATTERN.test(tokenText)) return [];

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
  nextToken: Token | undefined,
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
  nextToken: Token | undefined,
): Token[] {
  return [
    token,
    ...joinTokens(text, token, nextToken),
    ...splitToken(text, token),
  ];
}
