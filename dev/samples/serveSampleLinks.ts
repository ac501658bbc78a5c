import escapeHtml from 'escape-html';
import type { FakeSites } from '../sites/createFakeSites';
import { drawPicture } from './drawFiles';
import type { SampleLink } from './sample';
import { SAMPLE_SOCIAL_LINKS } from './sampleSocialLinks';
import { SAMPLE_WEB_LINKS } from './sampleWebLinks';

export const SAMPLE_LINKS = [...SAMPLE_WEB_LINKS, ...SAMPLE_SOCIAL_LINKS];

const OEMBED_URL_PREFIXES = [
  'https://www.youtube.com/oembed?format=json&url=',
  'https://www.tiktok.com/oembed?url=',
];

function getPictureUrl({ emoji }: SampleLink): string {
  return `https://pictures.example/${emoji}.jpg`;
}

function renderPage(link: SampleLink): string {
  const title = escapeHtml(link.title);
  const paragraphs = link.paragraphs ?? [link.description];
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <title>${title}</title>
        <meta property="og:description" content="${escapeHtml(link.description)}">
        <meta property="og:image" content="${getPictureUrl(link)}">
      </head>
      <body>
        <article>
          <h1>${title}</h1>
          ${paragraphs.map(paragraph => `<p>${escapeHtml(paragraph)}</p>`).join('')}
        </article>
      </body>
    </html>`;
}

/** Finds the sample whose page, or whose oEmbed document, is at `url`. */
export function findSampleLink(url: string): SampleLink | undefined {
  const pageUrl = new URL(url).searchParams.get('url') ?? url;
  return SAMPLE_LINKS.find(link => link.url === pageUrl);
}

/** Registers the page, the picture and the oEmbed document of each sample link. */
export function serveSampleLinks(sites: FakeSites): void {
  for (const link of SAMPLE_LINKS) {
    sites.serve(link.url, { body: renderPage(link) });
    sites.setHandler(getPictureUrl(link), (_request, response) => {
      response.setHeader('Content-Type', 'image/jpeg');
      void drawPicture(link.emoji).then(picture => response.end(picture));
    });
    for (const prefix of OEMBED_URL_PREFIXES) {
      sites.serve(prefix + encodeURIComponent(link.url), {
        contentType: 'application/json',
        body: JSON.stringify({
          type: 'video',
          title: link.title,
          thumbnail_url: getPictureUrl(link),
        }),
      });
    }
  }
}
