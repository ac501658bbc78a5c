import { withPdf } from './withPdf';

// About 200 dpi on A4, which OCR needs for 10-point text.
const LONG_SIDE = 2260;
const JPEG_QUALITY = 92;

interface CanvasAndContext {
  canvas: { encodeSync(format: 'jpeg', quality: number): Buffer };
  context: unknown;
}

/** PDF.js leaves its factory untyped. On Node it creates @napi-rs/canvas canvases. */
interface CanvasFactory {
  create(width: number, height: number): CanvasAndContext;
  destroy(target: CanvasAndContext): void;
}

interface PdfPageInput {
  filePath: string;
  pageNumber: number;
}

/** Returns the page as a JPEG image. */
export function renderPdfPage({
  filePath,
  pageNumber,
}: PdfPageInput): Promise<Uint8Array | undefined> {
  return withPdf(filePath, async pdf => {
    const page = await pdf.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const scale = LONG_SIDE / Math.max(width, height);
    const viewport = page.getViewport({ scale });
    const canvasFactory = pdf.canvasFactory as CanvasFactory;
    const target = canvasFactory.create(
      Math.ceil(viewport.width),
      Math.ceil(viewport.height),
    );
    try {
      await page.render({
        canvas: null,
        canvasContext: target.context,
        viewport,
      }).promise;
      return target.canvas.encodeSync('jpeg', JPEG_QUALITY);
    } finally {
      canvasFactory.destroy(target);
    }
  });
}
