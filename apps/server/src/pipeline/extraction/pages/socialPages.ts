import { getHostSource, type Source } from '@tuckaway/contract';

const VIDEO_PATHS: Partial<Record<Source, RegExp>> = {
  // The last alternative is the path of a youtu.be link.
  youtube: /^\/(watch|playlist|shorts\/|live\/|[\w-]{11}$)/,
  tiktok: /^\/(?!@[^/]*\/?$)./,
  instagram: /\/(reels?|tv)\//,
};

// As in `1,204 likes, 37 comments - name on March 3, 2026: "caption"`.
const INSTAGRAM_DESCRIPTION =
  /^\S+ likes?, \S+ comments? - [^:]{1,200}: "(.*)"\.?$/s;
const INSTAGRAM_TITLE = /^.{1,200}? on Instagram: "(.*)"$/s;

export function getUrlSource(url: string): Source {
  return getHostSource(new URL(url).hostname);
}

export function isVideoUrl(url: string): boolean {
  return VIDEO_PATHS[getUrlSource(url)]?.test(new URL(url).pathname) ?? false;
}

/** A network's page holds its content in metadata; the body is menus and sign-in prompts. */
export function hasReadableBody(url: string): boolean {
  const isLinkedInArticle = new URL(url).pathname.startsWith('/pulse/');
  return getUrlSource(url) === 'web' || isLinkedInArticle;
}

/** Returns the caption inside Instagram's title or description, and any other `text` unchanged. */
export function unwrapInstagramCaption(text: string): string {
  const match = INSTAGRAM_DESCRIPTION.exec(text) ?? INSTAGRAM_TITLE.exec(text);
  return match?.[1] ?? text;
}
