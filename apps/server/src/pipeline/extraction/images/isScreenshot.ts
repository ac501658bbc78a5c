import type { Metadata } from 'sharp';
import { openImage } from './openImage';

// Android, macOS and Windows name the file; iOS writes an EXIF or XMP comment.
const SCREENSHOT_LABEL = /screen[ _-]?shot/i;

const CAMERA_FORMATS = ['jpeg', 'heif'];
const CAMERA_ASPECT_RATIOS = [4 / 3, 3 / 2];
const ASPECT_RATIO_TOLERANCE = 0.01;
// Taller than 16:9, which cameras also produce.
const MIN_PHONE_ASPECT_RATIO = 1.9;

const SAMPLE_SIDE = 128;
const MIN_FLAT_FRACTION = 0.5;

interface ScreenshotEvidence {
  metadata: Metadata;
  thumbnail: Buffer;
  fileName: string;
  hasText: boolean;
}

function hasCameraFormat({ format, width, height }: Metadata): boolean {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  return (
    CAMERA_FORMATS.includes(format) &&
    CAMERA_ASPECT_RATIOS.some(
      ratio => Math.abs(ratio - aspectRatio) < ASPECT_RATIO_TOLERANCE,
    )
  );
}

/** Rendered backgrounds repeat one exact value; sensor noise and lighting do not. */
async function isMostlyFlat(image: Buffer): Promise<boolean> {
  const pixels = await openImage(image)
    .resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'fill', kernel: 'nearest' })
    .grayscale()
    .raw()
    .toBuffer();
  const flatPixels = pixels.filter(
    (value, index) =>
      value === pixels[index - 1] && value === pixels[index - SAMPLE_SIDE],
  );
  return flatPixels.length / pixels.length >= MIN_FLAT_FRACTION;
}

export async function isScreenshot({
  metadata,
  thumbnail,
  fileName,
  hasText,
}: ScreenshotEvidence): Promise<boolean> {
  const labels = [fileName, metadata.exif, metadata.xmp];
  if (labels.some(label => SCREENSHOT_LABEL.test(label?.toString() ?? ''))) {
    return true;
  }
  if (hasCameraFormat(metadata)) return false;

  const { width, height } = metadata.autoOrient;
  const isPhoneShaped = height / width >= MIN_PHONE_ASPECT_RATIO;
  const signals = [hasText, isPhoneShaped, await isMostlyFlat(thumbnail)];
  return signals.filter(Boolean).length >= 2;
}
