import type { ExportedSpace } from '../../exports/exportFormat';
import type { ImportEntry } from '../importEntry';
import type { ZipEntry } from '../zipArchive';

export interface UploadContent {
  /** Parses the upload as it is iterated. */
  entries: AsyncIterable<ImportEntry>;
  /** Only a Tuckaway export has Spaces and files. */
  spaces?: ExportedSpace[];
  files?: ZipEntry[];
}
