import { sanitizeFileName } from '@tuckaway/contract';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { DownloadRequest, Files } from '../files';
import { deleteDirectory } from './localFiles';

// An upload takes its file name from the path. Each queued file therefore
// keeps its name, in a directory of its own.
function getQueueDirectory(saveId: string): Directory {
  return new Directory(Paths.document, 'SaveQueue', saveId);
}

function getDownloadsDirectory(): Directory {
  return new Directory(Paths.cache, 'Downloads');
}

/** Android leaves a partial file after a failure, so `destination` is written by a move. */
async function downloadToFile(
  { url, headers, signal, onProgress }: DownloadRequest,
  destination: File,
): Promise<void> {
  const download = await File.downloadFileAsync(
    url,
    new File(getDownloadsDirectory(), randomUUID()),
    {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    },
  );
  await download.move(destination, { overwrite: true });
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

  async uploadFile({ url, headers, fields, file, signal, onProgress }) {
    const { status, body } = await new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // An iOS background session waits for the network instead of failing,
      // which would block the save queue.
      sessionType: 'foreground',
      headers,
      parameters: fields,
      fieldName: 'file',
      mimeType: file.mimeType,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress?.(bytesSent / totalBytes),
    });
    return { status, body };
  },

  async downloadFile(request) {
    const { name, mimeType, cacheKey = randomUUID() } = request;
    const directory = new Directory(getDownloadsDirectory(), cacheKey);
    directory.create({ intermediates: true, idempotent: true });
    // On iOS, react-native-pdf percent-decodes a path twice, and crashes if that fails.
    const fileName = sanitizeFileName(name).replaceAll('%', '_');
    const file = new File(directory, fileName);
    if (!file.exists) await downloadToFile(request, file);
    return { uri: file.uri, name, mimeType, size: file.size };
  },

  async openFile({ uri, mimeType }) {
    const path = decodeURIComponent(new URL(uri).pathname);
    await (Platform.OS === 'ios'
      ? BlobUtil.ios.openDocument(path)
      : BlobUtil.android.actionViewIntent(path, mimeType));
  },

  deleteDownloads: () => deleteDirectory(getDownloadsDirectory()),
};
