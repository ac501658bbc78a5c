import { isAscii, isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect as detectEncoding } from 'chardet';
import { getEncoding } from 'encoding-sniffer';

const SAMPLE_BYTE_COUNT = 64 * 1024;

/** Other encodings almost never form valid UTF-8, but declarations go stale. */
function isCertainlyUtf8(bytes: Uint8Array): boolean {
  return isUtf8(bytes) && !isAscii(bytes);
}

/**
 * Decodes by the byte order mark, else `charset`, else a `<meta>` declaration,
 * else the encoding that the bytes resemble.
 */
export function decodeText(bytes: Uint8Array, charset?: string): string {
  if (isCertainlyUtf8(bytes)) return legacyHookDecode(bytes, 'utf-8');

  const sample = bytes.subarray(0, SAMPLE_BYTE_COUNT);
  const encoding = getEncoding(sample, {
    maxBytes: SAMPLE_BYTE_COUNT,
    transportLayerEncodingLabel: charset,
    defaultEncoding: detectEncoding(sample) ?? undefined,
  });
  return legacyHookDecode(bytes, encoding.toLowerCase());
}

/** Makes no copy of text that is certainly UTF-8 already. */
export function convertToUtf8(bytes: Buffer): Buffer {
  return isCertainlyUtf8(bytes) ? bytes : Buffer.from(decodeText(bytes));
}
