import { decryptText, encryptText } from '../crypto/encryptText';
import { deriveKey } from '../crypto/secrets';
import type { AppleGrant } from './providers/providerClient';

const KEY_PURPOSE = 'provider-tokens';

export function encryptGrant(
  encryptionKey: Buffer,
  grant: AppleGrant,
): Promise<string> {
  const key = deriveKey(encryptionKey, KEY_PURPOSE);
  return encryptText(key, JSON.stringify(grant));
}

export async function decryptGrant(
  encryptionKey: Buffer,
  encryptedGrant: string,
): Promise<AppleGrant> {
  const key = deriveKey(encryptionKey, KEY_PURPOSE);
  return JSON.parse(await decryptText(key, encryptedGrant)) as AppleGrant;
}
