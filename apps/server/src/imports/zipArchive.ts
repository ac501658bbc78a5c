import { Readable } from 'node:stream';
import yauzl, { type ZipFile } from 'yauzl';
import type {
  FileStore,
  RandomAccessFile,
  StoredFile,
} from '../files/fileStore';
import { ApiError } from '../http/ApiError';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const DEFLATE_METHOD = 8;
const READ_CHUNK_BYTES = 256 * 1024;

/** Plain data, so that another process can read the entry without listing the archive. */
export interface ZipEntry {
  path: string;
  size: number;
  compressedSize: number;
  dataOffset: number;
  isCompressed: boolean;
}

export interface ZipArchive {
  entryCount: number;
  listEntries(): Promise<ZipEntry[]>;
  /** Fails as soon as the content exceeds `entry.size`. */
  readEntry(entry: ZipEntry): AsyncGenerator<Buffer>;
}

/** Lets yauzl read from the file store, so that no decrypted copy reaches the disk. */
class StoredFileReader extends yauzl.RandomAccessReader {
  constructor(private readonly file: RandomAccessFile) {
    super();
  }

  private async *readChunks(start: number, end: number) {
    for (let position = start; position < end; position += READ_CHUNK_BYTES) {
      yield await this.file.readRange(
        position,
        Math.min(READ_CHUNK_BYTES, end - position),
      );
    }
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(this.readChunks(start, end), { objectMode: false });
  }

  // The default builds four streams for each of an entry's headers.
  override read(
    buffer: Buffer,
    offset: number,
    length: number,
    position: number,
    callback: (error: Error | null) => void,
  ): void {
    this.file.readRange(position, length).then(bytes => {
      bytes.copy(buffer, offset);
      callback(null);
    }, callback);
  }
}

/** Only an error of the operating system is the server's fault. */
function throwZipError(error: unknown): never {
  if (error instanceof Error && 'syscall' in error) throw error;
  throw new ApiError(
    'invalid_request',
    'This ZIP file is damaged, incomplete or protected by a password.',
  );
}

async function listEntries(zipFile: ZipFile): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  for await (const entry of zipFile.eachEntry()) {
    if (!entry.canDecodeFileData())
      throw new Error(
        'ZIP entry is encrypted or has an unsupported compression method.',
      );
    const header = await zipFile.readLocalFileHeaderPromise(entry, {
      minimal: true,
    });
    entries.push({
      path: entry.fileName,
      size: entry.uncompressedSize,
      compressedSize: entry.compressedSize,
      dataOffset: header.fileDataStart,
      isCompressed: entry.compressionMethod === DEFLATE_METHOD,
    });
  }
  return entries;
}

/** In yauzl 3.4.0, `openReadStreamLowLevelPromise` calls the wrong method. */
function openEntryStream(
  zipFile: ZipFile,
  { dataOffset, compressedSize, isCompressed, size }: ZipEntry,
): Promise<Readable> {
  return new Promise((resolve, reject) => {
    zipFile.openReadStreamLowLevel(
      dataOffset,
      compressedSize,
      0,
      compressedSize,
      isCompressed,
      size,
      (error, stream) => (error ? reject(error) : resolve(stream)),
    );
  });
}

async function* readEntry(
  zipFile: ZipFile,
  entry: ZipEntry,
): AsyncGenerator<Buffer> {
  try {
    yield* await openEntryStream(zipFile, entry);
  } catch (error) {
    throwZipError(error);
  }
}

export async function isZipFile(
  fileStore: FileStore,
  { ref, size }: StoredFile,
): Promise<boolean> {
  const file = await fileStore.openFile(ref);
  try {
    const start = await file.readRange(0, Math.min(size, ZIP_SIGNATURE.length));
    return start.equals(ZIP_SIGNATURE);
  } finally {
    await file.close();
  }
}

/** Keeps the stored ZIP file open until `callback` settles. */
export async function withZipArchive<Result>(
  fileStore: FileStore,
  { ref, size }: Pick<StoredFile, 'ref' | 'size'>,
  callback: (archive: ZipArchive) => Promise<Result>,
): Promise<Result> {
  const file = await fileStore.openFile(ref);
  try {
    const zipFile = await yauzl
      .fromRandomAccessReaderPromise(new StoredFileReader(file), size, {
        autoClose: false,
      })
      .catch(throwZipError);
    return await callback({
      entryCount: zipFile.entryCount,
      listEntries: () => listEntries(zipFile).catch(throwZipError),
      readEntry: entry => readEntry(zipFile, entry),
    });
  } finally {
    await file.close();
  }
}
