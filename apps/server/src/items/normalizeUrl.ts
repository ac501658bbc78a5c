import normalizeGenericUrl from 'normalize-url';
import { hashText } from '../crypto/secrets';

const TRACKING_PARAMETERS = [
  /^utm_/i,
  'fbclid',
  'gclid',
  'msclkid',
  'mc_cid',
  'mc_eid',
  'igsh',
  'igshid',
];

// Short names are tracking only on some hosts: `t` is the start time on YouTube.
const TRACKING_PARAMETERS_BY_HOST = new Map([
  ['youtube.com', ['si', 'feature', 'pp', 'app']],
  [
    'tiktok.com',
    ['_t', '_r', 'is_from_webapp', 'sender_device', 'share_app_id'],
  ],
  ['instagram.com', ['stkn', 'ig_rid']],
  ['linkedin.com', ['rcm', 'trk', 'trackingId']],
  ['x.com', ['s', 't', 'ref_src', 'ref_url']],
  ['reddit.com', ['share_id', 'rdt', 'ref', 'ref_source']],
  ['open.spotify.com', ['si']],
]);

const CANONICAL_HOSTS = new Map([
  ['m.youtube.com', 'youtube.com'],
  ['youtu.be', 'youtube.com'],
  ['m.tiktok.com', 'tiktok.com'],
  ['instagr.am', 'instagram.com'],
  ['twitter.com', 'x.com'],
  ['mobile.twitter.com', 'x.com'],
  ['old.reddit.com', 'reddit.com'],
]);

// `#comments` is a position in one page; `#/inbox` and `#gid=2` select content.
const ANCHOR_FRAGMENT = /^#[a-z][\w-]*$/i;

/** Returns one spelling for all URLs of the same page. It serves comparison only. */
export function normalizeUrl(urlText: string): string {
  const url = new URL(urlText);
  const host = url.hostname.replace(/^www\./, '');
  if (host === 'youtu.be') {
    url.searchParams.set('v', url.pathname.replaceAll('/', ''));
    url.pathname = '/watch';
  }
  url.hostname = CANONICAL_HOSTS.get(host) ?? host;

  return normalizeGenericUrl(url.href, {
    forceHttps: true,
    stripHash: ANCHOR_FRAGMENT.test(url.hash),
    removeQueryParameters: [
      ...TRACKING_PARAMETERS,
      ...(TRACKING_PARAMETERS_BY_HOST.get(url.hostname) ?? []),
    ],
  });
}

/** The value of `url_hash` and `resolved_url_hash`: a URL can be too long for an index. */
export function hashUrl(url: string): string {
  return hashText(normalizeUrl(url));
}
