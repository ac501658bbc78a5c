import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { sanitizeFileName } from '@tuckaway/contract';
import type { DocumentPicker } from '../documentPicker';
import type { LocalFile } from '../files';
import { describeLocalFile } from './localFiles';

/** A picked URI is readable only briefly, and its provider may report no size. */
async function copyToCache({
  uri,
  name,
  type,
}: DocumentPickerResponse): Promise<LocalFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: sanitizeFileName(name ?? '') }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return describeLocalFile({ uri: copy.localUri, name, mimeType: type });
}

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

export const documentPicker: DocumentPicker = {
  async pickDocuments({ allowMultiple }) {
    try {
      const documents = await pick({ allowMultiSelection: allowMultiple });
      return await Promise.all(documents.map(copyToCache));
    } catch (error) {
      if (isCancellation(error)) return [];
      throw error;
    }
  },
};
