import { copyVisibleContent } from './copyVisibleContent';
import { extractReadableText } from './extractReadableText';

const IMAGE_META_NAMES = ['og:image', 'twitter:image'];
/** Excludes icons, avatars and tracking pixels. */
const MIN_IMAGE_SIZE = 200;

export interface PageContent {
  title: string;
  text: string;
  imageUrl?: string;
}

function findPreviewImageUrl(): string | undefined {
  const declaredUrl = IMAGE_META_NAMES.map(
    name =>
      document.querySelector<HTMLMetaElement>(
        `meta[property="${name}"], meta[name="${name}"]`,
      )?.content,
  ).find(Boolean);
  if (declaredUrl) return URL.parse(declaredUrl, document.baseURI)?.href;

  return [...document.images].find(
    image =>
      Math.min(image.width, image.height) >= MIN_IMAGE_SIZE &&
      !image.isContentEditable,
  )?.currentSrc;
}

/** Runs in the tab. Returns `null` for a PDF, image or other file, which the server downloads. */
export function readPage(): PageContent | null {
  if (!document.contentType.includes('html')) return null;
  return {
    title: document.title,
    text: extractReadableText(copyVisibleContent(document.body)),
    imageUrl: findPreviewImageUrl(),
  };
}
