import type { ItemKind } from '@tuckaway/contract';
import { detectFileFormat } from './detectFileFormat';
import type {
  Extraction,
  ExtractionServices,
  SourceFile,
} from './extractedContent';
import { extractFile } from './extractFile';

export async function* extractUpload(
  services: ExtractionServices,
  upload: SourceFile,
  savedKind: ItemKind,
): Extraction {
  const file = await detectFileFormat(upload);
  for await (const content of extractFile(services, file)) {
    // A client that says "screenshot" knows where the image came from.
    const imageKind = savedKind === 'screenshot' ? savedKind : content.kind;
    yield {
      ...content,
      // Users know a file by its name; its embedded title is often a template's.
      title: undefined,
      kind: file.format === 'image' ? imageKind : 'document',
      fileMimeType: file.mimeType,
    };
  }
}
