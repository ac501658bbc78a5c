import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { mkdir, open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { deriveKey } from '../crypto/secrets';
import type { FileStore } from './fileStore';

// A stored file is the IV, the ciphertext and the authentication tag, in this order.
const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;
const BLOCK_BYTES = 16;
// GCM encrypts in counter mode, and its first block has this counter (NIST SP 800-38D).
const FIRST_BLOCK_COUNTER = 2;
const CHUNK_BYTES = 256 * 1024;

async function readRange(
  file: FileHandle,
  position: number,
  length: number,
): Promise<Buffer> {
  const { buffer } = await file.read(Buffer.alloc(length), 0, length, position);
  return buffer;
}

/** The cipher copies its input, so a large buffer goes through it in parts. */
function* splitBuffer(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES)
    yield bytes.subarray(start, start + CHUNK_BYTES);
}

/** Returns a decipher for the ciphertext from `position` on. */
function createRangeDecipher(key: Buffer, iv: Buffer, position: number) {
  const counterBlock = Buffer.concat([iv], BLOCK_BYTES);
  counterBlock.writeUInt32BE(
    FIRST_BLOCK_COUNTER + Math.floor(position / BLOCK_BYTES),
    IV_BYTES,
  );
  const decipher = createDecipheriv('aes-256-ctr', key, counterBlock);
  // Skips the bytes of the block that precede `position`.
  decipher.update(Buffer.alloc(position % BLOCK_BYTES));
  return decipher;
}

export function createEncryptedFileStore(
  directory: string,
  encryptionKey: Buffer,
  onWriteStart?: (ref: string) => void,
): FileStore {
  const key = deriveKey(encryptionKey, 'files');
  const getFilePath = (ref: string) =>
    path.join(directory, ref.slice(0, 2), ref);

  async function* decryptFile(ref: string): AsyncGenerator<Buffer> {
    const file = await open(getFilePath(ref));
    try {
      const tagPosition = (await file.stat()).size - TAG_BYTES;
      const decipher = createDecipheriv(
        ALGORITHM,
        key,
        await readRange(file, 0, IV_BYTES),
      );
      decipher.setAuthTag(await readRange(file, tagPosition, TAG_BYTES));
      for (
        let position = IV_BYTES;
        position < tagPosition;
        position += CHUNK_BYTES
      ) {
        const length = Math.min(CHUNK_BYTES, tagPosition - position);
        yield decipher.update(await readRange(file, position, length));
      }
      yield decipher.final();
    } finally {
      await file.close();
    }
  }

  const deleteFile = (ref: string) => rm(getFilePath(ref), { force: true });

  return {
    async writeFile(content) {
      const ref = randomUUID();
      const hash = createHash('sha256');
      let size = 0;

      async function* encryptContent(): AsyncGenerator<Buffer> {
        const iv = randomBytes(IV_BYTES);
        const cipher = createCipheriv(ALGORITHM, key, iv);
        yield iv;
        for await (const chunk of Buffer.isBuffer(content)
          ? splitBuffer(content)
          : content) {
          hash.update(chunk);
          size += chunk.length;
          yield cipher.update(chunk);
        }
        yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
      }

      onWriteStart?.(ref);
      try {
        await mkdir(path.dirname(getFilePath(ref)), { recursive: true });
        await writeFile(getFilePath(ref), encryptContent(), { flush: true });
      } catch (error) {
        await deleteFile(ref);
        throw error;
      }
      return { ref, hash: hash.digest('base64url'), size };
    },
    async readFile(ref) {
      const chunks: Buffer[] = [];
      for await (const chunk of decryptFile(ref)) chunks.push(chunk);
      return Buffer.concat(chunks);
    },
    createReadStream: ref =>
      Readable.from(decryptFile(ref), { objectMode: false }),
    async openFile(ref) {
      const file = await open(getFilePath(ref));
      const iv = await readRange(file, 0, IV_BYTES);
      return {
        async readRange(position, length) {
          const ciphertext = await readRange(file, IV_BYTES + position, length);
          return createRangeDecipher(key, iv, position).update(ciphertext);
        },
        close: () => file.close(),
      };
    },
    deleteFile,
  };
}
