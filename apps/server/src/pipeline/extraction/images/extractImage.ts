import { deriveTitle } from '@tuckaway/contract';
import pLimit from 'p-limit';
import type { Metadata } from 'sharp';
import type {
  Extraction,
  ExtractionServices,
  SourceFile,
} from '../extractedContent';
import { createThumbnail } from './createThumbnail';
import { isScreenshot } from './isScreenshot';
import { isMemoryIntensive, readImageMetadata } from './readImageMetadata';
import { selectImageTitle } from './selectImageTitle';

const limitMemoryIntensiveTasks = pLimit(1);

/** Returns the image in a form that sharp decodes cheaply. */
async function normalizeImage(
  { contentParser }: ExtractionServices,
  bytes: Buffer,
  metadata: Metadata,
) {
  const isHeic = metadata.compression === 'hevc';
  const convertToJpeg = () =>
    isHeic
      ? contentParser.convertHeicToJpeg(bytes)
      : contentParser.convertImageToJpeg(bytes);
  if (isMemoryIntensive(metadata))
    return limitMemoryIntensiveTasks(convertToJpeg);
  return isHeic ? convertToJpeg() : bytes;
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
