import { Parser } from 'htmlparser2';
import { normalizeText } from '../normalizeText';

const SKIPPED_TAG =
  /^(title|script|style|noscript|template|svg|nav|footer|button|select)$/;
const BLOCK_TAG =
  /^(p|div|h[1-6]|li|dt|dd|tr|pre|blockquote|section|article|header|figcaption)$/;

function getSeparator(tagName: string): string {
  if (BLOCK_TAG.test(tagName)) return '\n\n';
  return tagName === 'td' || tagName === 'th' ? ' ' : '';
}

/** Returns the readable text of `html`, with an empty line between blocks. */
export function convertHtmlToText(html: string): string {
  const parts: string[] = [];
  let skippedDepth = 0;
  let preformattedDepth = 0;
  new Parser({
    onopentagname(name) {
      if (SKIPPED_TAG.test(name)) skippedDepth++;
      if (name === 'pre') preformattedDepth++;
      parts.push(name === 'br' ? '\n' : getSeparator(name));
    },
    ontext(text) {
      if (skippedDepth > 0) return;
      parts.push(preformattedDepth > 0 ? text : text.replaceAll('\n', ' '));
    },
    onclosetag(name) {
      if (SKIPPED_TAG.test(name)) skippedDepth--;
      if (name === 'pre') preformattedDepth--;
      parts.push(getSeparator(name));
    },
  }).end(html);
  return normalizeText(parts.join(''));
}
