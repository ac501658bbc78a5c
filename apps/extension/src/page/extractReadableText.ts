import { isProbablyReaderable, Readability } from '@mozilla/readability';

/** Readability's time grows faster than the page, so a larger page is taken whole. */
const MAX_READABILITY_ELEMENT_COUNT = 10_000;

const BLOCK_SELECTOR =
  'p, div, section, article, header, footer, blockquote, pre, li, dt, dd, tr, figcaption, h1, h2, h3, h4, h5, h6, br';

/** A modal dialog, such as a cookie notice, sets `aria-hidden` on the page, which Readability then drops. */
function hasModalDialog(content: Document): boolean {
  return Boolean(
    content.querySelector('dialog, [role=dialog], [role=alertdialog]') &&
    content.querySelector('[aria-hidden=true] p'),
  );
}

function findArticle(content: Document): Element | undefined {
  const isWithinElementLimit =
    content.getElementsByTagName('*').length <= MAX_READABILITY_ELEMENT_COUNT;
  if (
    !isWithinElementLimit ||
    hasModalDialog(content) ||
    !isProbablyReaderable(content)
  ) {
    return undefined;
  }

  const article = new Readability(content, { serializer: node => node }).parse()
    ?.content;
  return article instanceof Element ? article : undefined;
}

function convertToParagraphs(root: Element): string {
  for (const block of root.querySelectorAll(BLOCK_SELECTOR)) {
    block.before('\n');
    block.after('\n');
  }
  return root.textContent
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** Returns the article in `content`, or else all text outside its navigation. Modifies `content`. */
export function extractReadableText(content: Document): string {
  for (const navigation of content.querySelectorAll('nav, [role=navigation]')) {
    navigation.remove();
  }
  return convertToParagraphs(findArticle(content) ?? content.body);
}
