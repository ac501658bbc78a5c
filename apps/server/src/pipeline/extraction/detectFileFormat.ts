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

type FileFormat = (typeof FORMATS)[number]['format'] | 'other';

export interface DetectedFile extends SourceFile {
  format: FileFormat;
  /** The usual extension for the file's signature, without the dot. */
  extension?: string;
}

function findFormat(mimeType: string, fileName = ''): FileFormat | undefined {
  const match =
    FORMATS.find(candidate => candidate.mimeType.test(mimeType)) ??
    FORMATS.find(candidate => candidate.fileName.test(fileName));
  return match?.format;
}

/** The file's signature decides. Without one, the claimed type and name do. */
export async function detectFileFormat(
  file: SourceFile,
): Promise<DetectedFile> {
  const claimedFormat = findFormat(file.mimeType, file.name) ?? 'other';
  // Text can begin like a signature: "GIFT IDEAS" does.
  const isText = claimedFormat === 'text' && isUtf8(file.bytes);
  const fileType = isText ? undefined : await fileTypeFromBuffer(file.bytes);
  const format = fileType && findFormat(fileType.mime);
  return format
    ? { ...file, format, mimeType: fileType.mime, extension: fileType.ext }
    : { ...file, format: claimedFormat };
}
