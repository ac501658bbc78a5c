import { tokenizeText, type Token } from './tokenizeText';

const PART_BOUNDARY_PATTERN =
  /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L}{3})(?=\p{N})|(?<=\p{N})(?=\p{L}{3})/u;

/** Returns the parts of a token of `text` such as "TaxReturn2024"; a plain word has none. */
export function splitCompoundToken(text: string, token: Token): Token[] {
  const tokenText = text.slice(token.start, token.end);
  if (!PART_BOUNDARY_PATTERN.test(tokenText)) return [];

  let end = token.start;
  return tokenText.split(PART_BOUNDARY_PATTERN).flatMap(partText => {
    const start = end;
    end += partText.length;
    return tokenizeText(partText).map(part => ({ ...part, start, end }));
  });
}
