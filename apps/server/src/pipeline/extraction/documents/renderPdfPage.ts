import { createCanvas } from '@napi-rs/canvas';
import { withPdf } from './withPdf';

// About 200 dpi on A4, which OCR needs for 10-point text.
const LONG_SIDE = 2260;
const JPEG_QUALITY = 92;

export interface PdfPageInput {
  bytes: Uint8Array;
  pageNumber: number;
}

/** Returns the page as a JPEG image, or nothing if it is corrupt. */
export function renderPdfPage({
  bytes,
  pageNumber,
}: PdfPageInput): Promise<Uint8Array | undefined> {
  return withPdf(bytes, async pdf => {
    const page = await pdf.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const scale = LONG_SIDE / Math.max(width, height);
    const viewport = page.getViewport({ scale });
    const canvas = createCanvas(
      Math.ceil(viewport.width),
      Math.ceil(viewport.height),
    );
    const canvasContext = canvas.getContext('2d');
    await page.render({ canvas: null, canvasContext, viewport }).promise;
    return canvas.encodeSync('jpeg', JPEG_QUALITY);
  });
}
