import { collapseWhitespace, MAX_TEXT_LENGTH } from '@tuckaway/contract';
import { decodeText } from '../decodeText';
import { convertHtmlToText } from './convertHtmlToText';
import { findArticleHtml } from './findArticleHtml';
import { isInterstitial } from './isInterstitial';
import { parseJsonLd, type JsonLdEntity } from './parseJsonLd';
import { resolveHttpUrl } from './resolveHttpUrl';
import { scanHtml, type HtmlScan } from './scanHtml';
import { selectImageUrls } from './selectImageUrls';
import { hasReadableBody, unwrapInstagramCaption } from './socialPages';

// With a delay of 10 seconds or more, the page is meant to be read.
const REFRESH_TARGET = /^\d\s*[;,]\s*url\s*=\s*['"]?([^'"]+)/i;
const MAX_STUB_TEXT_LENGTH = 400;
const SITE_NAME_SEPARATORS = ['|', '-', '–', '—', '·', '•'];
const MAX_DETAIL_COUNT = 300;

interface PageInput {
  url: string;
  bytes: Uint8Array;
  charset?: string;
}

/** Text that the page does not have is empty. */
interface PageContent {
  title: string;
  description: string;
  text: string;
}

export interface ParsedPage extends PageContent {
  /** Candidates for the thumbnail, best first. */
  imageUrls: string[];
  isVideo: boolean;
  /** A login, consent or challenge page, or an empty script shell. */
  isInterstitial: boolean;
  /** The target of a redirect that is written in the markup. */
  redirectUrl?: string;
}

function selectText(candidates: (string | undefined)[]): string {
  const text = candidates.find(candidate => candidate?.trim()) ?? '';
  // Many sites escape their metadata twice. A `<` in it is text, not a tag.
  const decodedText = convertHtmlToText(text.replaceAll('<', '&lt;'));
  return unwrapInstagramCaption(collapseWhitespace(decodedText));
}

function getTitle(scan: HtmlScan, entity: JsonLdEntity): string {
  const title = selectText([
    scan.metaValues.get('og:title'),
    scan.metaValues.get('twitter:title'),
    entity.title,
    scan.titles[0],
    scan.headings[0],
  ]);
  const siteName = scan.metaValues.get('og:site_name') ?? '';
  const siteSuffix = SITE_NAME_SEPARATORS.map(
    separator => ` ${separator} ${siteName}`,
  ).find(suffix => title.endsWith(suffix));
  return siteSuffix ? title.slice(0, -siteSuffix.length) : title;
}

function getDescription({ metaValues }: HtmlScan, entity: JsonLdEntity) {
  return selectText([
    metaValues.get('og:description'),
    metaValues.get('twitter:description'),
    entity.description,
    metaValues.get('description'),
  ]);
}

/** Appends what only the JSON-LD says. A page that a script renders has no other text. */
function addEntityText(bodyText: string, entity: JsonLdEntity): string {
  const { articleBody = '', details } = entity;
  const text = articleBody.length > bodyText.length ? articleBody : bodyText;
  const missingDetails = details
    .slice(0, MAX_DETAIL_COUNT)
    .filter(detail => !text.includes(detail));
  return [text, ...missingDetails].join('\n\n').trim();
}

function getRefreshTarget({ metaValues }: HtmlScan, content: PageContent) {
  // A page with content of its own refreshes to reload, or to a no-script variant.
  const isStub =
    !content.description && content.text.length <= MAX_STUB_TEXT_LENGTH;
  return isStub
    ? REFRESH_TARGET.exec(metaValues.get('refresh') ?? '')?.[1]
    : undefined;
}

export function parsePage({ url, bytes, charset }: PageInput): ParsedPage {
  const html = decodeText(bytes, charset);
  const scan = scanHtml(html);
  const { metaValues, hasPasswordField } = scan;
  const entity = parseJsonLd(scan.jsonLdScripts);
  const articleHtml = hasReadableBody(url) ? findArticleHtml(html, scan) : '';
  const text = addEntityText(convertHtmlToText(articleHtml), entity);
  const content = {
    title: getTitle(scan, entity),
    description: getDescription(scan, entity),
    text: text.slice(0, MAX_TEXT_LENGTH),
  };

  return {
    ...content,
    imageUrls: selectImageUrls({
      declaredUrls: [
        metaValues.get('og:image'),
        metaValues.get('twitter:image'),
        ...entity.imageUrls,
      ],
      articleUrls: scanHtml(articleHtml).imageUrls,
      baseUrl: resolveHttpUrl(scan.baseUrl, url) ?? url,
    }),
    isVideo:
      entity.isVideo || (metaValues.get('og:type') ?? '').startsWith('video'),
    isInterstitial: isInterstitial({ ...content, url, hasPasswordField }),
    redirectUrl: resolveHttpUrl(
      scan.externalLinkUrl ?? getRefreshTarget(scan, content),
      url,
    ),
  };
}
