import { isUtf8 } from 'node:buffer';
import { fileTypeFromBuffer } from 'file-type';
import type { SourceFile } from './extractedContent';

const FORMATS = [
  {
    format: 'image',
    mimeType: /^image\/(jpeg|a?png|webp|gif|hei[cf]|avif|tiff)/,
    fileName: /\.(jpe?g|png|webp|gif|hei[cf]|avif|tiff?)$/i,
  },
  { format: 'pdf', mimeType: /^application\/pdf$/, fileName: /\.pdf$/i },
  {
    format: 'office',
    mimeType: /^application\/vnd\.openxmlformats-officedocument\./,
    fileName: /\.(doc|ppt|xls)[xm]$/i,
  },
  {
    format: 'text',
    mimeType: /^text\/(?!rtf)|^application\/json$/,
    fileName: /\.(txt|text|md|markdown|csv|tsv|log|json|html?)$/i,
  },
] as const;

export type FileFormat = (typeof FORMATS)[number]['format'] | 'other';

function findFormat(mimeType: string, fileName = ''): FileFormat | undefined {
  const match =
    FORMATS.find(candidate => candidate.mimeType.test(mimeType)) ??
    FORMATS.find(candidate => candidate.fileName.test(fileName));
  return match?.format;
}

/** The file's signature decides. Without one, the claimed type and name do. */
export async function detectFileFormat({
  bytes,
  name,
  mimeType,
}: SourceFile): Promise<{ format: FileFormat; mimeType: string }> {
  const claimedFormat = findFormat(mimeType, name) ?? 'other';
  // Text can begin like a signature: "GIFT IDEAS" does.
  if (claimedFormat === 'text' && isUtf8(bytes)) {
    return { format: 'text', mimeType };
  }
  const detectedMimeType = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  const detectedFormat = findFormat(detectedMimeType);
  return detectedFormat
    ? { format: detectedFormat, mimeType: detectedMimeType }
    : { format: claimedFormat, mimeType };
}
