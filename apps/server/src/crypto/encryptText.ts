import { compactDecrypt, CompactEncrypt } from 'jose';

/** Returns a compact JWE, encrypted with AES-256-GCM under the 32-byte `key`. */
export function encryptText(key: Buffer, text: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

export async function decryptText(key: Buffer, jwe: string): Promise<string> {
  const { plaintext } = await compactDecrypt(jwe, key);
  return Buffer.from(plaintext).toString();
}
