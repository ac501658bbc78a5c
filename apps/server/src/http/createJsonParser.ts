import { once } from 'node:events';
import { finished } from 'node:stream/promises';
import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import { Semaphore } from 'async-mutex';
import express, {
  Router,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { LRUCache } from 'lru-cache';

// Fits a body and a page text of the greatest length, with every character escaped.
const MAX_BODY_BYTES = 12 * BYTES_PER_MEGABYTE;
const MAX_ORDINARY_BODY_BYTES = 256 * 1024;
const MAX_TOTAL_LARGE_BODY_BYTES = 3 * MAX_BODY_BYTES;
// One user's stalled uploads leave room for the largest body of another.
const MAX_LARGE_REQUESTS_PER_USER = 2;
// Indexing the longest text holds a database connection for about a second.
const MAX_CONCURRENT_LARGE_REQUESTS = 2;
// So that a stalled sender does not keep its share of the total.
const LARGE_BODY_TIMEOUT_MS = 2 * 60_000;

/** A chunked or compressed body can have any size up to the limit. */
function getMaxByteCount({ headers }: Request): number {
  const isSizeKnown = headers['content-length'] && !headers['content-encoding'];
  return isSizeKnown ? Number(headers['content-length']) : MAX_BODY_BYTES;
}

/** Does not wait for the client to read the response, which it may never do. */
function waitForResponseEnd(response: Response): Promise<unknown> {
  return Promise.race([
    once(response, 'prefinish'),
    // It rejects if the client has disconnected.
    finished(response),
  ]).catch(() => undefined);
}

/** A large request holds its weight of the semaphore until its handler has responded. */
function createLargeRequestLimiter(
  getSemaphore: (request: Request) => Semaphore,
  getWeight: (byteCount: number) => number = () => 1,
): RequestHandler {
  return async (request, response, next) => {
    const byteCount = request.is('json') ? getMaxByteCount(request) : 0;
    if (byteCount <= MAX_ORDINARY_BODY_BYTES || byteCount > MAX_BODY_BYTES) {
      next();
      return;
    }

    const [, releaseWeight] = await getSemaphore(request).acquire({
      weight: getWeight(byteCount),
    });
    const timer = setTimeout(() => {
      if (!request.complete) request.destroy();
    }, LARGE_BODY_TIMEOUT_MS);
    const responseEnd = waitForResponseEnd(response);
    next();
    await responseEnd;
    clearTimeout(timer);
    releaseWeight();
  };
}

/** An export or a long poll would hold its weight for as long as its client likes. */
const skipReadRequest: RequestHandler = ({ method }, _response, next) => {
  next(method === 'GET' || method === 'HEAD' ? 'router' : undefined);
};

/** Like `express.json`, but large requests wait for each other, leaving memory and connections to the rest. */
export function createJsonParser(
  getUserId: (request: Request) => string,
): Router {
  const slotsByUserId = new LRUCache<string, Semaphore>({
    max: 1000,
    memoMethod: () => new Semaphore(MAX_LARGE_REQUESTS_PER_USER),
  });
  const bodyBytes = new Semaphore(MAX_TOTAL_LARGE_BODY_BYTES);
  const handlerSlots = new Semaphore(MAX_CONCURRENT_LARGE_REQUESTS);

  return Router().use(
    skipReadRequest,
    createLargeRequestLimiter(request =>
      slotsByUserId.memo(getUserId(request)),
    ),
    createLargeRequestLimiter(
      () => bodyBytes,
      byteCount => byteCount,
    ),
    express.json({ limit: MAX_BODY_BYTES }),
    createLargeRequestLimiter(() => handlerSlots),
  );
}
