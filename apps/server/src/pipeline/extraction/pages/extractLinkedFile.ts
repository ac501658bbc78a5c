import { detectFileFormat, type DetectedFile } from '../detectFileFormat';
import type { Extraction, ExtractionServices } from '../extractedContent';
import { extractFile } from '../extractFile';
import { getUrlFileName } from './getUrlFileName';
import type { FetchedResource } from './pageFetcher';
import { parseContentType } from './parseContentType';

const FILE_EXTENSION = /\.[a-z][a-z\d]{1,3}$/i;

/** A phone chooses the app that opens a file by its extension. */
function addMissingExtension({ name, extension }: DetectedFile): string {
  return extension && !FILE_EXTENSION.test(name)
    ? `${name || 'download'}.${extension}`
    : name;
}

/** Keeps a copy of a document or image; any other download is only named. */
export async function* extractLinkedFile(
  services: ExtractionServices,
  { url, bytes, contentType, fileName, isTruncated }: FetchedResource,
): Extraction {
  const name = fileName ?? getUrlFileName(url);
  const file = await detectFileFormat({
    bytes,
    name,
    ...parseContentType(contentType),
  });
  const isCopied = !isTruncated && !['other', 'text'].includes(file.format);

  yield {
    fallbackTitle: FILE_EXTENSION.test(name) ? name : undefined,
    resolvedUrl: url,
    ...(isCopied && {
      file: { ...file, name: addMissingExtension(file) },
      fileMimeType: file.mimeType,
    }),
  };
  for await (const content of extractFile(services, file)) {
    // The item remains a link, whatever it leads to.
    yield { ...content, kind: undefined };
  }
}
