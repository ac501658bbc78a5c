import decodeHeic from 'heic-decode';
import sharp from 'sharp';

// More than the thumbnail and OCR use.
const MAX_SIDE = 4096;

/**
 * sharp's build reads HEIC headers but not pixels. libheif applies the
 * container's rotation, and the result has no EXIF data to rotate it again.
 * Returns nothing for a corrupt file.
 */
export async function convertHeicToJpeg(
  heic: Uint8Array,
): Promise<Uint8Array | undefined> {
  const decoded = await decodeHeic({ buffer: heic }).catch(() => undefined);
  if (!decoded) return undefined;

  const { width, height, data } = decoded;
  return sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 95 })
    .toBuffer();
}
