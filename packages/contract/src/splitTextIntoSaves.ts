import { MAX_TEXT_LENGTH } from './limits';
import { findLinks, type LinkMatch } from './links';

export type TextSave =
  { kind: 'link'; url: string; body?: string } | { kind: 'note'; body: string };

const CLOSING_DELIMITERS: Record<string, string> = {
  '(': ')',
  '[': ']',
  '<': '>',
  '"': '"',
};

/** Extends `link` over a pair of brackets or quotes that encloses only the link. */
function includeDelimiters(text: string, link: LinkMatch): LinkMatch {
  const isEnclosed =
    CLOSING_DELIMITERS[text.charAt(link.start - 1)] === text.charAt(link.end);
  return isEnclosed
    ? { ...link, start: link.start - 1, end: link.end + 1 }
    : link;
}

function removeLinks(text: string, links: LinkMatch[]): string {
  let remainder = '';
  let offset = 0;
  for (const link of links) {
    const { start, end } = includeDelimiters(text, link);
    remainder += text.slice(offset, start).trimEnd();
    offset = end;
  }
  return (remainder + text.slice(offset)).trim();
}

/**
 * Splits shared or forwarded text into one link save per distinct link, each
 * with the surrounding words as its body. Text without a link is one note.
 */
export function splitTextIntoSaves(text: string): TextSave[] {
  if (text.trim() === '') return [];

  const links = findLinks(text);
  const urls = [...new Set(links.map(link => link.url))];
  const body = removeLinks(text, links);
  // The body is copied into every link save. A long document with many links
  // stays one note, so that the stored size is linear in the input.
  if (urls.length === 0 || urls.length * body.length > MAX_TEXT_LENGTH) {
    return [{ kind: 'note', body: text.trim() }];
  }

  const hasWords = /[\p{L}\p{N}\p{So}]/u.test(body);
  return urls.map(url =>
    hasWords ? { kind: 'link', url, body } : { kind: 'link', url },
  );
}
