import { finished } from 'node:stream/promises';
import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import { Semaphore } from 'async-mutex';
import express, { type Request, type RequestHandler } from 'express';

// Fits a body and a page text of the greatest length, with every character escaped.
const MAX_BODY_BYTES = 12 * BYTES_PER_MEGABYTE;
const MAX_ORDINARY_BODY_BYTES = 256 * 1024;
const MAX_TOTAL_LARGE_BODY_BYTES = 3 * MAX_BODY_BYTES;
// Indexing the longest text holds a database connection for about a second.
const MAX_CONCURRENT_LARGE_REQUESTS = 2;
// So that a stalled sender does not keep its share of the total.
const LARGE_BODY_TIMEOUT_MS = 2 * 60_000;

/** A chunked or compressed body can have any size up to the limit. */
function getMaxByteCount({ headers }: Request): number {
  const isSizeKnown = headers['content-length'] && !headers['content-encoding'];
  return isSizeKnown ? Number(headers['content-length']) : MAX_BODY_BYTES;
}

/** A large request holds its weight of `capacity` until its response ends. */
function createLargeRequestLimiter(
  capacity: number,
  getWeight: (byteCount: number) => number,
): RequestHandler {
  const semaphore = new Semaphore(capacity);
  return async (request, response, next) => {
    const byteCount = request.is('json') ? getMaxByteCount(request) : 0;
    if (byteCount <= MAX_ORDINARY_BODY_BYTES || byteCount > MAX_BODY_BYTES) {
      next();
      return;
    }

    const [, releaseWeight] = await semaphore.acquire({
      weight: getWeight(byteCount),
    });
    const timer = setTimeout(() => {
      if (!request.complete) request.destroy();
    }, LARGE_BODY_TIMEOUT_MS);
    next();
    // It rejects if the client has disconnected.
    await finished(response).catch(() => undefined);
    clearTimeout(timer);
    releaseWeight();
  };
}

/** Like `express.json`, but large requests wait for each other, leaving memory and connections to the rest. */
export function createJsonParser(): RequestHandler[] {
  return [
    createLargeRequestLimiter(
      MAX_TOTAL_LARGE_BODY_BYTES,
      byteCount => byteCount,
    ),
    express.json({ limit: MAX_BODY_BYTES }),
    createLargeRequestLimiter(MAX_CONCURRENT_LARGE_REQUESTS, () => 1),
  ];
}
