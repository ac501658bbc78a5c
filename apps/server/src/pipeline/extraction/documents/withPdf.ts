import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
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

/** Loads only the byte ranges that PDF.js asks for. */
function createRangeTransport(descriptor: number): PDFDataRangeTransport {
  const transport = new PDFDataRangeTransport(fstatSync(descriptor).size, null);
  transport.requestDataRange = (begin, end) => {
    const bytes = new Uint8Array(end - begin);
    readSync(descriptor, bytes, { position: begin });
    queueMicrotask(() => transport.onDataRange(begin, bytes));
  };
  return transport;
}

/** Runs `readPdf` on the opened document. Returns nothing if it is protected or corrupt. */
export async function withPdf<Result>(
  filePath: string,
  readPdf: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result | undefined> {
  const descriptor = openSync(filePath, 'r');
  const loadingTask = getDocument({
    range: createRangeTransport(descriptor),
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
    closeSync(descriptor);
  }
}
