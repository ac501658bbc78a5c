import { sanitizeFileName } from '@tuckaway/contract';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Files } from '../files';
import { deleteDirectory } from './localFiles';

// An upload takes its file name from the path. Each queued file therefore
// keeps its name, in a directory of its own.
function getQueueDirectory(saveId: string): Directory {
  return new Directory(Paths.document, 'SaveQueue', saveId);
}

function getDownloadsDirectory(): Directory {
  return new Directory(Paths.cache, 'Downloads');
}

export const files: Files = {
  async copyToQueue(saveId, { uri, name }) {
    const directory = getQueueDirectory(saveId);
    directory.create({ intermediates: true, idempotent: true });
    await new File(uri).copy(new File(directory, sanitizeFileName(name)), {
      overwrite: true,
    });
  },

  getQueuedFileUri(saveId) {
    const directory = getQueueDirectory(saveId);
    const [file] = directory.exists ? directory.list() : [];
    return file?.uri ?? null;
  },

  deleteQueuedFile: saveId => deleteDirectory(getQueueDirectory(saveId)),

  async uploadFile({ url, headers, fields, file, onProgress }) {
    const { status, body } = await new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // An iOS background session waits for the network instead of failing,
      // which would block the save queue.
      sessionType: 'foreground',
      headers,
      parameters: fields,
      fieldName: 'file',
      mimeType: file.mimeType,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress?.(bytesSent / totalBytes),
    });
    return { status, body };
  },

  async downloadFile({ url, headers, name, mimeType, signal, onProgress }) {
    const directory = new Directory(getDownloadsDirectory(), randomUUID());
    directory.create({ intermediates: true });
    const { uri, size } = await File.downloadFileAsync(
      url,
      new File(directory, sanitizeFileName(name)),
      {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      },
    );
    return { uri, name, mimeType, size };
  },

  async openFile({ uri, mimeType }) {
    const path = decodeURIComponent(new URL(uri).pathname);
    await (Platform.OS === 'ios'
      ? BlobUtil.ios.openDocument(path)
      : BlobUtil.android.actionViewIntent(path, mimeType));
  },

  deleteDownloads: () => deleteDirectory(getDownloadsDirectory()),
};
