import { deriveTitle } from '@tuckaway/contract';
import type { Metadata } from 'sharp';
import type {
  Extraction,
  ExtractionServices,
  SourceFile,
} from '../extractedContent';
import { assertLargeContentAllowed } from '../largeContent';
import { createThumbnail } from './createThumbnail';
import { isScreenshot } from './isScreenshot';
import { isHeic, isLargeImage, readImageMetadata } from './readImageMetadata';
import { selectImageTitle } from './selectImageTitle';

/** Returns the image in a form that sharp decodes cheaply. */
async function normalizeImage(
  services: ExtractionServices,
  bytes: Buffer,
  metadata: Metadata,
) {
  const { contentParser } = services;
  const isLarge = isLargeImage(metadata);
  if (isLarge) assertLargeContentAllowed(services);
  if (isHeic(metadata)) return contentParser.convertHeicToJpeg(bytes);
  return isLarge ? contentParser.convertImageToJpeg(bytes) : bytes;
}

/** Returns nothing for an image that is corrupt or past a limit. */
async function decodeImage(services: ExtractionServices, bytes: Buffer) {
  const metadata = await readImageMetadata(bytes);
  if (!metadata) return undefined;

  const image = await normalizeImage(services, bytes, metadata);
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
