import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

interface NewZipEntry {
  path: string;
  isCompressed: boolean;
  /** Called when the output reaches this entry. */
  createContent: () => AsyncIterable<Buffer | string> | Iterable<string>;
}

export interface ZipWriter {
  /** Fails if an entry's content does. Destroying it also closes the entry being read. */
  output: Readable;
  addEntry(entry: NewZipEntry): void;
  endArchive(): void;
}

export function createZipWriter(): ZipWriter {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  let content: Readable | undefined;
  output.on('close', () => content?.destroy());

  return {
    output,
    addEntry({ path, isCompressed, createContent }) {
      zipFile.addReadStreamLazy(path, { compress: isCompressed }, callback => {
        if (output.destroyed) return;
        content = Readable.from(createContent(), { objectMode: false });
        content.on('error', error => output.destroy(error));
        callback(null, content);
      });
    },
    endArchive: () => zipFile.end(),
  };
}
