import { streamHtml } from './streamHtml';

type Attributes = Partial<Record<string, string>>;

export interface HtmlScan {
  /** The first content of each `<meta>`, by lower-case name, property or http-equiv. */
  metaValues: Map<string, string>;
  titles: string[];
  headings: string[];
  jsonLdScripts: string[];
  imageUrls: string[];
  baseUrl?: string;
  /** The target on the warning page that lnkd.in serves in place of a redirect. */
  externalLinkUrl?: string;
  hasPasswordField: boolean;
  hasBodyTag: boolean;
  elementCount: number;
  maxDepth: number;
}

function recordMeta({ metaValues }: HtmlScan, attributes: Attributes): void {
  const key = (
    attributes.property ??
    attributes.name ??
    attributes['http-equiv']
  )?.toLowerCase();
  const content = attributes.content?.trim();
  if (key && content && !metaValues.has(key)) metaValues.set(key, content);
}

function recordTag(scan: HtmlScan, name: string, attributes: Attributes): void {
  if (name === 'meta') recordMeta(scan, attributes);
  if (name === 'base') scan.baseUrl ??= attributes.href;
  if (name === 'body') scan.hasBodyTag = true;
  if (name === 'img') {
    scan.imageUrls.push(attributes['data-src'] ?? attributes.src ?? '');
  }
  if (attributes.type === 'password') scan.hasPasswordField = true;
  if (attributes['data-tracking-control-name'] === 'external_url_click') {
    scan.externalLinkUrl ??= attributes.href;
  }
}

function getTextList(scan: HtmlScan, name: string, attributes: Attributes) {
  if (name === 'title') return scan.titles;
  if (name === 'h1') return scan.headings;
  if (attributes.type === 'application/ld+json') return scan.jsonLdScripts;
  // Collecting an icon's text into an unused list skips its own <title>.
  return name === 'svg' ? [] : undefined;
}

/** Collects a page's metadata in one pass, without building a DOM. */
export function scanHtml(html: string): HtmlScan {
  const scan: HtmlScan = {
    metaValues: new Map(),
    titles: [],
    headings: [],
    jsonLdScripts: [],
    imageUrls: [],
    hasPasswordField: false,
    hasBodyTag: false,
    elementCount: 0,
    maxDepth: 0,
  };
  let capture: { depth: number; text: string; list: string[] } | undefined;

  streamHtml(html, {
    onOpenTag(name, attributes, depth) {
      scan.elementCount++;
      scan.maxDepth = Math.max(scan.maxDepth, depth);
      recordTag(scan, name, attributes);
      const list = getTextList(scan, name, attributes);
      if (list) capture ??= { depth, text: '', list };
    },
    onText(text) {
      if (capture) capture.text += text;
    },
    onCloseTag(_name, depth) {
      if (capture?.depth === depth) {
        capture.list.push(capture.text);
        capture = undefined;
      }
    },
  });
  return scan;
}
