// On glibc, the main thread must load sharp before a worker thread does.
import 'sharp';
import { createThreadPool } from '../../../threads/createThreadPool';
import type { Ocr } from './ocr';

const OCR_TIMEOUT_MS = 60_000;

export function createTesseractOcr(): Ocr {
  const pool = createThreadPool({
    workerUrl: new URL('./ocr.worker.js', import.meta.url),
    taskTimeoutMs: OCR_TIMEOUT_MS,
  });
  return {
    recognizeLines: image => pool.runTask('recognizeLines', image),
    close: () => pool.close(),
  };
}
