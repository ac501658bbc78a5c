export const ARTICLE_PARAGRAPH =
  'A sourdough starter is a culture of wild yeast and bacteria, and it needs only flour, water and a week of regular feeding. '
    .repeat(6)
    .trim();

/** Returns a site response. `meta` maps a property name to its content. */
export function createPage({
  title = '',
  meta = {},
  jsonLd = null,
  body = '',
}) {
  const metaTags = Object.entries(meta).map(
    ([property, content]) =>
      `<meta property="${property}" content="${content}">`,
  );
  const script = jsonLd
    ? `<script type="application/ld+json">${JSON.stringify(jsonLd)}</script>`
    : '';
  return {
    body: `<!doctype html><html><head><title>${title}</title>${metaTags.join('')}${script}</head><body>${body}</body></html>`,
  };
}

export function createJsonResponse(value) {
  return { body: JSON.stringify(value), contentType: 'application/json' };
}

/** Returns a request listener that sends `start`, then `chunk` until the client disconnects. */
export function createEndlessResponse({ contentType, start = '', chunk }) {
  return (_request, response) => {
    const writeChunks = () => {
      while (response.write(chunk));
    };
    response.writeHead(200, { 'Content-Type': contentType }).write(start);
    response.on('drain', writeChunks);
    writeChunks();
  };
}
