import type { ExportedSpace } from '../../exports/exportFormat';
import type { EntryChunk } from '../parsing/importParser';
import type { ZipEntry } from '../zipArchive';

export interface UploadContent {
  /** Parses the upload as it is iterated. */
  chunks: AsyncIterable<EntryChunk>;
  /** Only a Tuckaway export has Spaces and files. */
  spaces?: ExportedSpace[];
  files?: ZipEntry[];
}
