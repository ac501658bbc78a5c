import { deriveTitle } from '@tuckaway/contract';
import type {
  Extraction,
  ExtractionServices,
  SourceFile,
} from '../extractedContent';
import { createThumbnail } from './createThumbnail';
import { isScreenshot } from './isScreenshot';
import { readImageMetadata } from './readImageMetadata';
import { selectImageTitle } from './selectImageTitle';

/** Returns nothing for an image that is corrupt or past the pixel limit. */
async function decodeImage(
  { contentParser }: ExtractionServices,
  bytes: Buffer,
) {
  const metadata = await readImageMetadata(bytes);
  if (!metadata) return undefined;

  const isHeic = metadata.compression === 'hevc';
  const image = isHeic ? await contentParser.convertHeicToJpeg(bytes) : bytes;
  if (!image) return undefined;

  const thumbnail = await createThumbnail(image).catch(() => undefined);
  return thumbnail && { metadata, image, thumbnail };
}

export async function* extractImage(
  services: ExtractionServices,
  file: SourceFile,
): Extraction {
  const decoded = await decodeImage(services, file.bytes);
  if (!decoded) {
    yield { isUnreadable: true };
    return;
  }
  const { metadata, image, thumbnail } = decoded;
  yield { thumbnail, isUnreadable: false };

  const lines = await services.ocr.recognizeLines(image);
  const hasText = lines.length > 0;
  const evidence = { metadata, thumbnail, fileName: file.name, hasText };
  const kind = (await isScreenshot(evidence)) ? 'screenshot' : 'image';
  const defaultTitle =
    kind === 'screenshot' ? deriveTitle({ kind }) : undefined;
  yield {
    kind,
    fallbackTitle: selectImageTitle(lines) ?? defaultTitle,
    ocrText: lines.map(line => line.text).join('\n'),
  };
}
