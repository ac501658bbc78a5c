import {
  MAX_EXTRACTED_TITLE_LENGTH,
  type ExtractedContent,
  type Extraction,
  type ExtractionServices,
} from '../extractedContent';
import { extractLinkedFile } from './extractLinkedFile';
import { fetchLinkTarget } from './fetchLinkTarget';
import { fetchOembed, type Oembed } from './fetchOembed';
import { fetchPreviewImage } from './fetchPreviewImage';
import type { ParsedPage } from './parsePage';
import { getUrlSource, isVideoUrl } from './socialPages';

interface SavedLink {
  url: string;
  /** A client or an earlier run has stored the page's text. */
  hasPageText: boolean;
  previewImageUrl: string | null;
}

function describePage(page?: ParsedPage, oembed?: Oembed): ExtractedContent {
  const { caption = '', authorName } = oembed ?? {};
  const isLongCaption = caption.length > MAX_EXTRACTED_TITLE_LENGTH;
  return {
    title: caption || page?.title,
    description: [authorName, isLongCaption ? caption : page?.description]
      .filter(Boolean)
      .join(' · '),
    pageText: page?.text,
  };
}

export async function* extractLink(
  services: ExtractionServices,
  link: SavedLink,
): Extraction {
  const target = await fetchLinkTarget(services, link.url);
  if (target.type === 'file') {
    yield* extractLinkedFile(services, target.resource);
    return;
  }

  // The target of a post's own URL may be a login page, so both URLs count.
  const urls = [target.url, link.url];
  const page = target.type === 'page' ? target.page : undefined;
  const oembed = await fetchOembed(services.pageFetcher, urls);
  const hasContent = Boolean(page ?? oembed) || link.hasPageText;
  if (target.type === 'unreachable' && !hasContent && !link.previewImageUrl) {
    throw target.error;
  }

  yield {
    ...describePage(page, oembed),
    source: urls.map(getUrlSource).find(source => source !== 'web'),
    isVideo: urls.some(isVideoUrl) || page?.isVideo,
    isUnreadable: !hasContent,
    // Unrelated links share one login page, so only a readable target counts.
    resolvedUrl: page ? target.url : oembed?.url,
  };
  const thumbnail = await fetchPreviewImage(services, [
    link.previewImageUrl,
    ...(page?.imageUrls ?? []),
    oembed?.imageUrl,
  ]);
  if (thumbnail) yield { thumbnail };
}
