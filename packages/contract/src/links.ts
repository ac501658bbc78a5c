import { LinkifyIt } from 'linkify-it';
import topLevelDomains from 'tlds' with { type: 'json' };
import * as z from 'zod';
import { MAX_URL_LENGTH } from './limits';
import { createTextSchema } from './text';

const linkify = new LinkifyIt({
  fuzzyLink: true,
  maxLength: MAX_URL_LENGTH + 1,
}).tlds(topLevelDomains);

const HTTP_SCHEME = /^https?:\/\//i;

// Without a scheme, "notes.md" and "done.It" also look like hosts. Such a
// match needs more evidence: "www.", a path, or a common top-level domain.
const UNAMBIGUOUS_HOST =
  /^www\.|\/|\.(com|org|net|edu|gov|io|dev|app|co\.uk)$/i;

const HOST_WITH_TOP_LEVEL_DOMAIN =
  /^[^\s/:@?#]+\.\p{L}[\p{L}\d-]+(:\d+)?([/?#]|$)/u;

/**
 * Returns the HTTP or HTTPS URL that `input` spells, or `null`. A missing
 * scheme becomes `https://`; everything else stays as typed.
 */
export function parseLinkUrl(input: string): string | null {
  const text = input.trim();
  const hasScheme = HTTP_SCHEME.test(text);
  if (
    !hasScheme &&
    (/\s/.test(text) || !HOST_WITH_TOP_LEVEL_DOMAIN.test(text))
  ) {
    return null;
  }
  const url = hasScheme ? text : `https://${text}`;
  return URL.canParse(url) && url.length <= MAX_URL_LENGTH ? url : null;
}

export const linkUrlSchema = createTextSchema(MAX_URL_LENGTH)
  .transform(parseLinkUrl)
  .pipe(z.string('Enter a web address, like example.com/page.'));

export interface LinkMatch {
  url: string;
  /** UTF-16 offsets into the text; `end` is exclusive. */
  start: number;
  end: number;
}

export function findLinks(text: string): LinkMatch[] {
  return (linkify.match(text) ?? []).flatMap(match => {
    const isWebLink =
      match.schema === ''
        ? UNAMBIGUOUS_HOST.test(match.raw)
        : HTTP_SCHEME.test(match.raw);
    const url = isWebLink ? parseLinkUrl(match.raw) : null;
    return url ? [{ url, start: match.index, end: match.lastIndex }] : [];
  });
}
