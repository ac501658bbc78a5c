import { detectFileFormat } from '../detectFileFormat';
import type { Extraction, ExtractionServices } from '../extractedContent';
import { extractFile } from '../extractFile';
import { getUrlFileName } from './getUrlFileName';
import type { FetchedResource } from './pageFetcher';
import { parseContentType } from './parseContentType';

/** Keeps a copy of a document or image; any other download is only named. */
export async function* extractLinkedFile(
  services: ExtractionServices,
  { url, bytes, contentType, fileName, isTruncated }: FetchedResource,
): Extraction {
  const name = fileName ?? getUrlFileName(url);
  const file = { bytes, name, ...parseContentType(contentType) };
  const { format, mimeType } = await detectFileFormat(file);
  const isCopied = !isTruncated && format !== 'other' && format !== 'text';

  yield {
    fallbackTitle: name,
    resolvedUrl: url,
    ...(isCopied ? { file, fileMimeType: mimeType } : {}),
  };
  for await (const content of extractFile(
    services,
    { ...file, mimeType },
    format,
  )) {
    // The item remains a link, whatever it leads to.
    yield { ...content, kind: undefined };
  }
}
