import type {
  ProcessModule,
  ProcessPool,
} from '../../../threads/createProcessPool';
import type { Ocr } from './ocr';

const OCR_MODULE: ProcessModule = {
  workerUrl: new URL('./ocr.worker.js', import.meta.url),
  taskTimeoutMs: 60_000,
};

export function createTesseractOcr(processPool: ProcessPool): Ocr {
  return {
    recognizeLines: image =>
      processPool.runTask(OCR_MODULE, 'recognizeLines', image),
  };
}
