import { createRequire } from 'node:module';
import path from 'node:path';
import {
  getDocument,
  PDFDataRangeTransport,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

// A4 at 600 dpi is 35 megapixels. PDF.js skips a larger embedded image.
const MAX_EMBEDDED_IMAGE_PIXELS = 50_000_000;

const packageDirectory = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

/** Gives PDF.js a copy of only the byte ranges that it reads. */
function createRangeTransport(bytes: Uint8Array): PDFDataRangeTransport {
  const transport = new PDFDataRangeTransport(bytes.length, null);
  transport.requestDataRange = (begin, end) => {
    queueMicrotask(() => transport.onDataRange(begin, bytes.slice(begin, end)));
  };
  return transport;
}

/** Runs `readPdf` on the opened document. Returns nothing if it is protected or corrupt. */
export async function withPdf<Result>(
  bytes: Uint8Array,
  readPdf: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result | undefined> {
  const loadingTask = getDocument({
    range: createRangeTransport(bytes),
    disableAutoFetch: true,
    disableStream: true,
    cMapUrl: `${packageDirectory}/cmaps/`,
    standardFontDataUrl: `${packageDirectory}/standard_fonts/`,
    wasmUrl: `${packageDirectory}/wasm/`,
    maxImageSize: MAX_EMBEDDED_IMAGE_PIXELS,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loadingTask.promise.catch(() => undefined);
    return pdf && (await readPdf(pdf));
  } finally {
    await loadingTask.destroy();
  }
}
