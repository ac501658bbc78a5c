import { sanitizeText } from './text';

// Reserved in a path or a multipart header, or refused by java.net.URI.
const UNSAFE_CHARACTERS = /[\p{Cc}/\\:*?"<>|^[\]]/gu;
// A file name holds 255 bytes, and one UTF-16 code unit takes at most 3 in UTF-8.
const MAX_NAME_LENGTH = 85;
const EXTENSION = /\.\w{1,10}$/;

/** Turns `name` into one valid path segment with the same extension. */
export function sanitizeFileName(
  name: string,
  maxLength = MAX_NAME_LENGTH,
): string {
  const safeName = name.replace(UNSAFE_CHARACTERS, '_').replace(/^[.\s]+/, '');
  const extension = EXTENSION.exec(safeName)?.[0] ?? '';
  const stemLength = Math.min(safeName.length, maxLength) - extension.length;
  return (sanitizeText(safeName.slice(0, stemLength)) || 'File') + extension;
}
