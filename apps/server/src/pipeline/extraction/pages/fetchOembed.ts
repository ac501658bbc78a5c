import { z } from 'zod';
import { convertHtmlToText } from './convertHtmlToText';
import type { PageFetcher } from './pageFetcher';
import { resolveHttpUrl } from './resolveHttpUrl';

// Instagram is absent because its terms forbid storing oEmbed data.
const PROVIDERS = [
  {
    pattern:
      /^(youtu\.be\/.|(\w+\.)?youtube\.com\/(watch|playlist|shorts\/|live\/))/,
    endpoint: 'https://www.youtube.com/oembed?format=json',
  },
  {
    pattern: /^(\w+\.)?tiktok\.com\/./,
    endpoint: 'https://www.tiktok.com/oembed',
  },
  {
    pattern: /^(\w+\.)?(x|twitter)\.com\/\w+\/status\//,
    endpoint: 'https://publish.x.com/oembed',
  },
  {
    pattern: /^(\w+\.)?reddit\.com\/r\/\w+\/comments\//,
    endpoint: 'https://www.reddit.com/oembed',
  },
];

const optionalTextSchema = z.string().trim().min(1).optional().catch(undefined);
const oembedSchema = z.object({
  title: optionalTextSchema,
  author_name: optionalTextSchema,
  thumbnail_url: optionalTextSchema,
  html: optionalTextSchema,
});

export interface Oembed {
  /** The URL that the provider recognized. */
  url: string;
  /** A video's title, or the text of a post. */
  caption: string;
  authorName?: string;
  imageUrl?: string;
}

async function requestOembed(pageFetcher: PageFetcher, requestUrl: string) {
  try {
    const { status, bytes } = await pageFetcher.fetchUrl(requestUrl);
    return status === 200
      ? oembedSchema.parse(JSON.parse(bytes.toString()))
      : undefined;
  } catch {
    // The page itself remains as a source.
    return undefined;
  }
}

/** X sends no title: the post is the first paragraph of the embed's markup. */
function getPostText(html = ''): string {
  const paragraphEnd = html.indexOf('</p>');
  return paragraphEnd < 0 ? '' : convertHtmlToText(html.slice(0, paragraphEnd));
}

function getRequestUrl(url: string): string | undefined {
  const { hostname, pathname } = new URL(url);
  const provider = PROVIDERS.find(({ pattern }) =>
    pattern.test(hostname + pathname),
  );
  if (!provider) return undefined;

  const requestUrl = new URL(provider.endpoint);
  requestUrl.searchParams.set('url', url);
  return requestUrl.href;
}

/** Returns the first answer that an oEmbed provider has for one of `urls`. */
export async function fetchOembed(
  pageFetcher: PageFetcher,
  urls: string[],
): Promise<Oembed | undefined> {
  for (const url of new Set(urls)) {
    const requestUrl = getRequestUrl(url);
    const oembed = requestUrl && (await requestOembed(pageFetcher, requestUrl));
    if (!oembed) continue;

    const caption = oembed.title ?? getPostText(oembed.html);
    const imageUrl = resolveHttpUrl(oembed.thumbnail_url);
    if (caption || imageUrl) {
      return { url, caption, imageUrl, authorName: oembed.author_name };
    }
  }
  return undefined;
}
