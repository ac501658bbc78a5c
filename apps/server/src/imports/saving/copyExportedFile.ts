import { getStoredHash, type ExportedFile } from '../../exports/exportFormat';
import type { FileStore } from '../../files/fileStore';
import { ApiError } from '../../http/ApiError';
import type { UploadedFile } from '../../http/receiveUpload';
import { withZipArchive, type ZipEntry } from '../zipArchive';
import type { RunningImport } from './batchQueries';

/** Copies a file from the uploaded export into the file store. Returns nothing if it is damaged. */
export async function copyExportedFile(
  fileStore: FileStore,
  { fileRef, fileSize }: RunningImport,
  { file, zipEntry }: { file: ExportedFile; zipEntry: ZipEntry },
): Promise<UploadedFile | undefined> {
  if (zipEntry.size !== file.size) return undefined;
  try {
    const storedFile = await withZipArchive(
      fileStore,
      { ref: fileRef, size: fileSize },
      archive => fileStore.writeFile(archive.readEntry(zipEntry)),
    );
    if (storedFile.hash === getStoredHash(file)) {
      return { ...storedFile, name: file.name, mimeType: file.mimeType };
    }
    await fileStore.deleteFile(storedFile.ref);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
  return undefined;
}
