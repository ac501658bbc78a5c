import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';
import { openImage } from './openImage';

// More than the thumbnail and OCR use.
const MAX_SIDE = 4096;

/** The result has no EXIF data to rotate it again. */
function encodeJpeg(uprightImage: Sharp): Promise<Uint8Array> {
  // Optimized coding would hold the whole result in memory before it writes any.
  return uprightImage
    .flatten({ background: 'white' })
    .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 95, optimizeCoding: false })
    .toBuffer();
}

/** Returns nothing for a corrupt file. */
export function convertImageToJpeg(
  image: Uint8Array,
): Promise<Uint8Array | undefined> {
  return encodeJpeg(openImage(image)).catch(() => undefined);
}

/**
 * sharp's build reads HEIC headers but not pixels. libheif applies the
 * container's rotation. Returns nothing for a corrupt file.
 */
export async function convertHeicToJpeg(
  heic: Uint8Array,
): Promise<Uint8Array | undefined> {
  const decoded = await decodeHeic({ buffer: heic }).catch(() => undefined);
  if (!decoded) return undefined;

  const { width, height, data } = decoded;
  return encodeJpeg(sharp(data, { raw: { width, height, channels: 4 } }));
}
