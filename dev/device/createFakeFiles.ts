import { randomUUID } from 'node:crypto';
import axios from 'axios';
import FormData from 'form-data';
import type { Files, LocalFile } from '../../apps/mobile/src/device/files';

interface FakeFiles extends Files {
  addFile: (file: {
    name: string;
    mimeType: string;
    content: string | Uint8Array;
  }) => LocalFile;
  /** Throws when no file has this URI. */
  readFile: (uri: string) => Buffer;
  openedFiles: LocalFile[];
}

const QUEUE_DIRECTORY = 'file:///queue/';
const DOWNLOADS_DIRECTORY = 'file:///downloads/';

/** Keeps files in memory. Uploads and downloads are real HTTP requests. */
export function createFakeFiles(): FakeFiles {
  const contentByUri = new Map<string, Buffer>();
  const openedFiles: LocalFile[] = [];

  function readFile(uri: string): Buffer {
    const content = contentByUri.get(uri);
    if (!content) throw new Error(`No file exists at ${uri}.`);
    return content;
  }

  return {
    openedFiles,
    readFile,

    addFile({ content, ...metadata }) {
      const uri = `file:///cache/${randomUUID()}`;
      contentByUri.set(uri, Buffer.from(content));
      return { ...metadata, uri, size: readFile(uri).length };
    },

    copyToQueue(saveId, file) {
      contentByUri.set(QUEUE_DIRECTORY + saveId, readFile(file.uri));
      return Promise.resolve();
    },

    getQueuedFileUri(saveId) {
      const uri = QUEUE_DIRECTORY + saveId;
      return contentByUri.has(uri) ? uri : null;
    },

    deleteQueuedFile(saveId) {
      contentByUri.delete(QUEUE_DIRECTORY + saveId);
      return Promise.resolve();
    },

    async uploadFile({ url, headers, fields, file, signal, onProgress }) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        form.append(name, value);
      }
      form.append('file', readFile(file.uri), {
        filename: file.name,
        contentType: file.mimeType,
      });
      const { status, data } = await axios.post<string>(url, form, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      return { status, body: data };
    },

    async downloadFile({
      url,
      headers,
      name,
      mimeType,
      cacheKey = randomUUID(),
      signal,
      onProgress,
    }) {
      const uri = DOWNLOADS_DIRECTORY + cacheKey;
      if (!contentByUri.has(uri)) {
        const { data } = await axios.get<Buffer>(url, {
          headers,
          signal,
          responseType: 'arraybuffer',
          onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
        });
        contentByUri.set(uri, data);
      }
      return { uri, name, mimeType, size: readFile(uri).length };
    },

    openFile(file) {
      openedFiles.push(file);
      return Promise.resolve();
    },

    deleteDownloads() {
      for (const uri of contentByUri.keys()) {
        if (uri.startsWith(DOWNLOADS_DIRECTORY)) contentByUri.delete(uri);
      }
      return Promise.resolve();
    },
  };
}
