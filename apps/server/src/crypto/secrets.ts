import {
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const KEY_BYTES = 32;

/** Derives an independent key for each `purpose` from the configured key. */
export function deriveKey(encryptionKey: Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', encryptionKey, '', purpose, KEY_BYTES));
}

export function generateToken(): string {
  return randomBytes(KEY_BYTES).toString('base64url');
}

export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}

/** A short code needs a keyed hash: an unkeyed one is reversed by trying every code. */
export function hashCode(encryptionKey: Buffer, code: string): string {
  return createHmac('sha256', deriveKey(encryptionKey, 'codes'))
    .update(code)
    .digest('base64url');
}

/** Compares in constant time. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(
    Buffer.from(hashText(actual)),
    Buffer.from(hashText(expected)),
  );
}
