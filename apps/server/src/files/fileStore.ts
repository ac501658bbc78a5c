import type { Readable } from 'node:stream';

export type FileContent = Buffer | AsyncIterable<Buffer>;

export interface StoredFile {
  ref: string;
  /** SHA-256 of the plaintext. */
  hash: string;
  size: number;
}

export interface FileStore {
  writeFile(content: FileContent): Promise<StoredFile>;
  readFile(ref: string): Promise<Buffer>;
  createReadStream(ref: string): Readable;
  /** Succeeds if the file is already gone. */
  deleteFile(ref: string): Promise<void>;
}
