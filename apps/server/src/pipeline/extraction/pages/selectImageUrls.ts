import { getUrlFileName } from './getUrlFileName';
import { resolveHttpUrl } from './resolveHttpUrl';

const MAX_CANDIDATE_COUNT = 2;

const PLACEHOLDER_FILE_NAME =
  /^((ajax|pre|lazy|img|image)[-_]?)?(load(ing|er)|spinner|placeholder|spacer|blank|pixel|transparent|1x1)([-_@]?(\d\w*|icon|image|spinner|small|large))?\./i;
const DECORATION_FILE_NAME = /logo|icon|avatar|badge|sprite|\.(gif|svg)$/i;

interface ImageReferences {
  /** Named as the preview by the page's metadata. */
  declaredUrls: (string | undefined)[];
  articleUrls: string[];
  baseUrl: string;
}

/** Returns the best candidates for a page's thumbnail. */
export function selectImageUrls({
  declaredUrls,
  articleUrls,
  baseUrl,
}: ImageReferences): string[] {
  const resolveUrls = (references: (string | undefined)[]) =>
    references.flatMap(reference => resolveHttpUrl(reference, baseUrl) ?? []);

  const candidates = [
    ...resolveUrls(declaredUrls),
    ...resolveUrls(articleUrls).filter(
      url => !DECORATION_FILE_NAME.test(getUrlFileName(url)),
    ),
  ].filter(url => !PLACEHOLDER_FILE_NAME.test(getUrlFileName(url)));
  return [...new Set(candidates)].slice(0, MAX_CANDIDATE_COUNT);
}
