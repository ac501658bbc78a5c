import sharp, { type Metadata } from 'sharp';
import { MAX_IMAGE_PIXELS } from './openImage';

/** Reads the header only. Returns nothing unless it is a raster image within the pixel limit. */
export async function readImageMetadata(
  bytes: Uint8Array,
): Promise<Metadata | undefined> {
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_IMAGE_PIXELS });
    const metadata = await image.metadata();
    return metadata.format === 'svg' ? undefined : metadata;
  } catch {
    return undefined;
  }
}
