import axios from 'axios';
import type { Files, LocalFile } from '../../../apps/mobile/src/device/files';

export function toLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    size: file.size,
  };
}

export function saveToDisk({ uri, name }: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
  return Promise.resolve();
}

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

/** Creates an object URL for each file that was queued before this page load. */
async function restoreQueuedUris(queue: Cache): Promise<Map<string, string>> {
  const uriBySaveId = new Map<string, string>();
  for (const request of await queue.keys()) {
    const response = await queue.match(request);
    if (!response) continue;
    const saveId = new URL(request.url).pathname.slice(1);
    uriBySaveId.set(saveId, URL.createObjectURL(await response.blob()));
  }
  return uriBySaveId;
}

/** Files are object URLs; queued ones are also kept in Cache Storage. */
export async function createBrowserFiles(): Promise<Files> {
  const queue = await caches.open('save-queue');
  const uriBySaveId = await restoreQueuedUris(queue);
  const downloadsByKey = new Map<string, LocalFile>();

  return {
    async copyToQueue(saveId, { uri }) {
      await queue.put(`/${saveId}`, new Response(await readBlob(uri)));
      uriBySaveId.set(saveId, uri);
    },

    getQueuedFileUri: saveId => uriBySaveId.get(saveId) ?? null,

    async deleteQueuedFile(saveId) {
      await queue.delete(`/${saveId}`);
      uriBySaveId.delete(saveId);
    },

    async uploadFile({ url, headers, fields, file, onProgress }) {
      const content = new File([await readBlob(file.uri)], file.name, {
        type: file.mimeType,
      });
      const { status, data } = await axios.postForm<string>(
        url,
        { ...fields, file: content },
        {
          headers,
          responseType: 'text',
          validateStatus: null,
          onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
        },
      );
      return { status, body: data };
    },

    async downloadFile({
      url,
      headers,
      name,
      mimeType,
      cacheKey = crypto.randomUUID(),
      signal,
      onProgress,
    }) {
      const cachedFile = downloadsByKey.get(cacheKey);
      if (cachedFile) return cachedFile;

      const { data } = await axios.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
      });
      const file = toLocalFile(new File([data], name, { type: mimeType }));
      downloadsByKey.set(cacheKey, file);
      return file;
    },

    openFile: saveToDisk,

    deleteDownloads() {
      for (const { uri } of downloadsByKey.values()) URL.revokeObjectURL(uri);
      downloadsByKey.clear();
      return Promise.resolve();
    },
  };
}
