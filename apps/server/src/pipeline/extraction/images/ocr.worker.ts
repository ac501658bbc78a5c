import { createRequire } from 'node:module';
import path from 'node:path';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { serveTasks } from '../../../threads/serveTasks';
import type { OcrLine } from './ocr';
import {
  decodeForOcr,
  downscaleImage,
  removeBackground,
  type GrayscaleImage,
} from './prepareOcrImage';
import { selectConfidentLines } from './selectConfidentLines';

const MAX_SPARSE_CHARACTER_COUNT = 60;
const LARGE_TEXT_DOWNSCALE = 4;

// This variant omits the legacy engine's data, and is a quarter of the size.
const languageFile = createRequire(import.meta.url).resolve(
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
);

const tesseract = await createWorker('eng', OEM.LSTM_ONLY, {
  langPath: path.dirname(languageFile),
  cacheMethod: 'none',
});
await tesseract.setParameters({
  tessedit_pageseg_mode: PSM.AUTO,
  user_defined_dpi: '300',
  debug_file: '/dev/null',
});

async function recognizeImage(image: GrayscaleImage): Promise<OcrLine[]> {
  const { data } = await tesseract.recognize(
    await removeBackground(image),
    {},
    { blocks: true, text: false },
  );
  return selectConfidentLines(data, image.width);
}

function countCharacters(lines: OcrLine[]): number {
  return lines.reduce((count, line) => count + line.text.length, 0);
}

async function recognizeLines(bytes: Uint8Array): Promise<OcrLine[]> {
  const image = await decodeForOcr(bytes);
  const lines = await recognizeImage(image);
  if (countCharacters(lines) > MAX_SPARSE_CHARACTER_COUNT) return lines;

  // At full size, the thick strokes of a sign or poster count as background.
  const largeLines = await recognizeImage(
    await downscaleImage(image, LARGE_TEXT_DOWNSCALE),
  );
  return countCharacters(largeLines) > countCharacters(lines)
    ? largeLines
    : lines;
}

await serveTasks({ recognizeLines });
