import type { Readable } from 'node:stream';

type FileContent = Buffer | AsyncIterable<Buffer>;

export interface StoredFile {
  ref: string;
  /** SHA-256 of the plaintext. */
  hash: string;
  size: number;
}

export interface RandomAccessFile {
  readRange(position: number, length: number): Promise<Buffer>;
  close(): Promise<void>;
}

export interface FileStore {
  writeFile(content: FileContent): Promise<StoredFile>;
  readFile(ref: string): Promise<Buffer>;
  createReadStream(ref: string): Readable;
  /** Unlike the reads of a whole file, this does not verify the content's integrity. */
  openFile(ref: string): Promise<RandomAccessFile>;
  /** Succeeds if the file is already gone. */
  deleteFile(ref: string): Promise<void>;
}
