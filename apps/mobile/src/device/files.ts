export interface FileMetadata {
  name: string;
  mimeType: string;
  /** In bytes. */
  size: number;
}

/** `uri` is valid only until the app closes, so it must not be persisted. */
export interface LocalFile extends FileMetadata {
  uri: string;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Text parts, which are sent before the `file` part. */
  fields: Record<string, string>;
  file: LocalFile;
  signal?: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
  /** A file that was downloaded with this key is returned without a request. */
  cacheKey?: string;
  signal?: AbortSignal;
  /** Receives the number of bytes so far. */
  onProgress?: (byteCount: number) => void;
}

export interface Files {
  /** Copies `file` into the save queue's directory, which survives a restart. */
  copyToQueue: (saveId: string, file: LocalFile) => Promise<void>;
  /**
   * Returns `null` when the file is missing. iOS moves the app's directories at
   * every update, so call this at each use.
   */
  getQueuedFileUri: (saveId: string) => string | null;
  /** Also resolves when the file does not exist. */
  deleteQueuedFile: (saveId: string) => Promise<void>;
  /**
   * Sends a multipart POST request. Resolves for every HTTP status, and rejects
   * when the connection fails or stalls.
   */
  uploadFile: (request: UploadRequest) => Promise<UploadResponse>;
  /** Downloads into the cache. Rejects unless the response is successful. */
  downloadFile: (request: DownloadRequest) => Promise<LocalFile>;
  /** Opens a downloaded file in a viewer. Rejects when the device has none. */
  openFile: (file: LocalFile) => Promise<void>;
  deleteDownloads: () => Promise<void>;
}
