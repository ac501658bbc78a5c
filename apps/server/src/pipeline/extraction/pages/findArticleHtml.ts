import { Readability } from '@mozilla/readability';
import { DOMParser } from 'linkedom';
import type { HtmlScan } from './scanHtml';

// Readability's time grows faster than the size and depth of the DOM.
const MAX_ELEMENT_COUNT = 50_000;
const MAX_DEPTH = 120;

/**
 * Returns the markup of the page's main content. That is the whole page when
 * it is too large or malformed: unlike a browser, linkedom repairs no structure.
 */
export function findArticleHtml(html: string, scan: HtmlScan): string {
  const isTooLarge =
    scan.elementCount > MAX_ELEMENT_COUNT || scan.maxDepth > MAX_DEPTH;
  if (isTooLarge || !scan.hasBodyTag) return html;

  try {
    const document = new DOMParser().parseFromString(html, 'text/html');
    const article = new Readability(document, { disableJSONLD: true }).parse();
    return article?.content ?? html;
  } catch {
    return html;
  }
}
