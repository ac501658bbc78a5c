import { normalizeText } from '../normalizeText';
import { streamHtml } from './streamHtml';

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
  streamHtml(html, {
    onOpenTag(name) {
      if (SKIPPED_TAG.test(name)) skippedDepth++;
      if (name === 'pre') preformattedDepth++;
      parts.push(name === 'br' ? '\n' : getSeparator(name));
    },
    onText(text) {
      if (skippedDepth > 0) return;
      parts.push(preformattedDepth > 0 ? text : text.replaceAll('\n', ' '));
    },
    onCloseTag(name) {
      if (SKIPPED_TAG.test(name)) skippedDepth--;
      if (name === 'pre') preformattedDepth--;
      parts.push(getSeparator(name));
    },
  });
  return normalizeText(parts.join(''));
}
