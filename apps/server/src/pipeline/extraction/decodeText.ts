import { isUtf8 } from 'node:buffer';
import { detect as detectEncoding } from 'chardet';
import { decodeBuffer } from 'encoding-sniffer';

const SAMPLE_BYTE_COUNT = 256 * 1024;

/**
 * Decodes as a browser does: by the byte order mark, else `charset`, else a
 * `<meta>` declaration, else the encoding that the bytes resemble.
 */
export function decodeText(bytes: Uint8Array, charset?: string): string {
  const likelyEncoding = isUtf8(bytes)
    ? 'utf-8'
    : detectEncoding(bytes.subarray(0, SAMPLE_BYTE_COUNT));
  return decodeBuffer(Buffer.from(bytes), {
    maxBytes: SAMPLE_BYTE_COUNT,
    transportLayerEncodingLabel: charset,
    defaultEncoding: likelyEncoding ?? undefined,
  });
}
