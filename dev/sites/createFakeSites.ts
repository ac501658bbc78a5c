import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createPageFetcher } from '../../apps/server/src/pipeline/extraction/pages/createPageFetcher';
import type { PageFetcher } from '../../apps/server/src/pipeline/extraction/pages/pageFetcher';

interface SiteResponse {
  body: string | Uint8Array;
  status?: number;
  contentType?: string;
  headers?: Record<string, string>;
}

/** One loopback server that answers for every host name. */
export interface FakeSites {
  /** The real fetcher, with each request sent to the loopback server. */
  pageFetcher: PageFetcher;
  /** A `url` without a query also matches any query. Other URLs answer 404. */
  setHandler(url: string, listener: RequestListener): void;
  serve(url: string, response: SiteResponse): void;
  redirect(url: string, targetUrl: string): void;
  getLoopbackUrl(url: string): string;
  requestedUrls: string[];
  start(): Promise<void>;
  close(): Promise<void>;
}

function getSiteUrl(loopbackPath: string): string {
  return decodeURIComponent(loopbackPath.slice(1));
}

export function createFakeSites(): FakeSites {
  const listeners = new Map<string, RequestListener>();
  const requestedUrls: string[] = [];
  const loopbackFetcher = createPageFetcher({ allowLoopback: true });

  const server = createServer((request, response) => {
    const url = URL.parse(getSiteUrl(request.url ?? ''));
    if (url) requestedUrls.push(url.href);
    const listener =
      url &&
      (listeners.get(url.href) ?? listeners.get(url.origin + url.pathname));
    if (listener) listener(request, response);
    else response.writeHead(404).end();
  });

  function getLoopbackUrl(url: string): string {
    const { port } = server.address() as AddressInfo;
    return `http://127.0.0.1:${port}/${encodeURIComponent(url)}`;
  }

  function setHandler(url: string, listener: RequestListener): void {
    listeners.set(new URL(url).href, listener);
  }

  return {
    requestedUrls,
    getLoopbackUrl,
    setHandler,
    pageFetcher: {
      async fetchUrl(url, maxBytes) {
        const resource = await loopbackFetcher.fetchUrl(
          getLoopbackUrl(url),
          maxBytes,
        );
        return { ...resource, url: getSiteUrl(new URL(resource.url).pathname) };
      },
    },
    serve(url, { body, status = 200, contentType = 'text/html', headers }) {
      setHandler(url, (_request, response) => {
        response.writeHead(status, { 'Content-Type': contentType, ...headers });
        response.end(body);
      });
    },
    redirect(url, targetUrl) {
      setHandler(url, (_request, response) => {
        response.writeHead(302, { Location: getLoopbackUrl(targetUrl) }).end();
      });
    },
    async start() {
      await once(server.listen(0, '127.0.0.1'), 'listening');
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
