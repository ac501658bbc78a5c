import { MAX_TEXT_LENGTH } from '@tuckaway/contract';
import type { DetectedFile } from './detectFileFormat';
import { extractPdf } from './documents/extractPdf';
import type { Extraction, ExtractionServices } from './extractedContent';
import { extractImage } from './images/extractImage';

// A character has at most four bytes.
const MAX_TEXT_BYTES = 4 * MAX_TEXT_LENGTH;

export async function* extractFile(
  services: ExtractionServices,
  file: DetectedFile,
): Extraction {
  const { contentParser } = services;
  switch (file.format) {
    case 'image':
      yield* extractImage(services, file);
      break;
    case 'pdf':
      yield* extractPdf(services, file.bytes);
      break;
    case 'office': {
      const pageText = await contentParser.readOfficeText(file.bytes);
      yield { pageText, isUnreadable: pageText === undefined };
      break;
    }
    case 'text': {
      const bytes = file.bytes.subarray(0, MAX_TEXT_BYTES);
      yield { pageText: await contentParser.readPlainText({ ...file, bytes }) };
      break;
    }
    case 'other':
      yield { isVideo: file.mimeType.startsWith('video/') };
  }
}
