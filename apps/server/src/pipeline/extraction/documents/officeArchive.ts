import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';
import { Parser, type Handler } from 'htmlparser2';
import yauzl, { type Entry } from 'yauzl';

// Shared by all parts, so that a ZIP bomb is never inflated further than this.
const MAX_INFLATED_BYTES = 64 * BYTES_PER_MEGABYTE;

export interface OfficeArchive {
  /** Streams the matching XML parts through `handler`, slide2 before slide10. */
  parseParts(partName: RegExp, handler: Partial<Handler>): Promise<void>;
}

export async function openOfficeArchive(bytes: Buffer): Promise<OfficeArchive> {
  const zipFile = await yauzl.fromBufferPromise(bytes);
  const entries: Entry[] = [];
  for await (const entry of zipFile.eachEntry()) entries.push(entry);
  const collator = new Intl.Collator('en', { numeric: true });
  let inflatedByteCount = 0;

  async function parsePart(entry: Entry, handler: Partial<Handler>) {
    const parser = new Parser(handler, { xmlMode: true });
    const stream = await zipFile.openReadStreamPromise(entry);
    const decoder = new TextDecoder();
    for await (const chunk of stream as AsyncIterable<Buffer>) {
      parser.write(decoder.decode(chunk, { stream: true }));
      inflatedByteCount += chunk.length;
      if (inflatedByteCount > MAX_INFLATED_BYTES) break;
    }
    parser.end();
  }

  return {
    async parseParts(partName, handler) {
      const parts = entries
        .filter(entry => partName.test(entry.fileName))
        .sort((first, second) =>
          collator.compare(first.fileName, second.fileName),
        );
      for (const part of parts) {
        if (inflatedByteCount > MAX_INFLATED_BYTES) return;
        await parsePart(part, handler);
      }
    },
  };
}
