import { MAX_IMAGE_MEGAPIXELS } from '@tuckaway/contract';
import sharp, { type Sharp } from 'sharp';

export const MAX_IMAGE_PIXELS = MAX_IMAGE_MEGAPIXELS * 1_000_000;
const DECODE_TIMEOUT_SECONDS = 30;

// No image is decoded the same way twice, so libvips's cache only holds memory.
sharp.cache(false);

/** Starts a sharp pipeline on the upright, opaque first frame of `image`. */
export function openImage(image: Uint8Array): Sharp {
  // Some phone cameras write JPEG files that decode with warnings.
  return sharp(image, { limitInputPixels: MAX_IMAGE_PIXELS, failOn: 'error' })
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .autoOrient()
    .flatten({ background: 'white' });
}
