import { sanitizeText } from '@tuckaway/contract';
import { File, type Directory } from 'expo-file-system';
import type { LocalFile } from '../files';

// Reserved in a path or a multipart header, or refused by java.net.URI.
const UNSAFE_CHARACTERS = /[\p{Cc}/\\:*?"<>|^[\]]/gu;
// A file name holds 255 bytes, and one UTF-16 code unit takes at most 3 in UTF-8.
const MAX_NAME_LENGTH = 85;
const EXTENSION = /\.\w{1,10}$/;

/** Turns `name` into one valid path segment with the same extension. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(UNSAFE_CHARACTERS, '_').replace(/^[.\s]+/, '');
  const extension = EXTENSION.exec(safeName)?.[0] ?? '';
  const stemLength =
    Math.min(safeName.length, MAX_NAME_LENGTH) - extension.length;
  return (sanitizeText(safeName.slice(0, stemLength)) || 'File') + extension;
}

export function describeLocalFile(source: {
  uri: string;
  name?: string | null;
  mimeType?: string | null;
}): LocalFile {
  const file = new File(source.uri);
  return {
    uri: source.uri,
    name: source.name ?? file.name,
    mimeType: source.mimeType ?? 'application/octet-stream',
    size: file.size,
  };
}

/** Also resolves when `directory` does not exist. */
export function deleteDirectory(directory: Directory): Promise<void> {
  return new Promise(resolve => {
    if (directory.exists) directory.delete();
    resolve();
  });
}
