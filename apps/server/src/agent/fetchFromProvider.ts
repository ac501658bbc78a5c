import { ChannelError } from './ChannelError';

export const API_TIMEOUT_SECONDS = 15;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Like `fetch`, but its error never holds the URL or a header. */
export async function fetchFromProvider(
  url: string,
  options: RequestInit,
): Promise<Response> {
  try {
    return await fetch(url, {
      signal: AbortSignal.timeout(API_TIMEOUT_SECONDS * 1000),
      ...options,
    });
  } catch {
    throw new ChannelError(
      'temporary',
      `No response from ${new URL(url).host}`,
    );
  }
}

export async function openDownload(
  url: string,
  headers: Record<string, string> = {},
): Promise<AsyncIterable<Uint8Array>> {
  const { ok, status, body } = await fetchFromProvider(url, {
    headers,
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (ok && body) return body;
  await body?.cancel();
  throw new ChannelError(
    'temporary',
    `Media download failed with status ${status}`,
  );
}
