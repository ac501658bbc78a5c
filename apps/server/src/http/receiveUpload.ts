import { BYTES_PER_MEGABYTE, MAX_TEXT_LENGTH } from '@tuckaway/contract';
import type { Request, Response } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';
import type { FileStore, StoredFile } from '../files/fileStore';
import { ApiError } from './ApiError';

export interface UploadedFile extends StoredFile {
  /** The name and the MIME type are the sender's claims. */
  name: string;
  mimeType: string;
}

interface UploadOptions {
  fileStore: FileStore;
  maxMegabytes: number;
}

const MAX_FIELD_COUNT = 20;
const MAX_FIELD_BYTES = 4 * MAX_TEXT_LENGTH;
// Fits a body and a page text of the greatest length, and the part headers.
const MAX_NON_FILE_BYTES = 2 * MAX_FIELD_BYTES;

function createFileSizeError(maxMegabytes: number): ApiError {
  return new ApiError(
    'payload_too_large',
    `This file is larger than the limit of ${maxMegabytes} MB.`,
  );
}

function convertUploadError(error: unknown, maxMegabytes: number): unknown {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createFileSizeError(maxMegabytes);
  }
  const isMalformedBody = error instanceof Error && !('syscall' in error);
  return isMalformedBody
    ? new ApiError(
        'invalid_request',
        `Invalid multipart body: ${error.message}`,
      )
    : error;
}

/**
 * Streams the `file` part of a multipart request into the file store, and puts
 * the other parts in `request.body`. The caller deletes a file it does not keep.
 */
export async function receiveUpload(
  request: Request,
  response: Response,
  { fileStore, maxMegabytes }: UploadOptions,
): Promise<UploadedFile | undefined> {
  const maxFileBytes = maxMegabytes * BYTES_PER_MEGABYTE;
  // multer reads the whole request before it reports an exceeded limit.
  if (Number(request.get('Content-Length')) > maxFileBytes + MAX_NON_FILE_BYTES)
    throw createFileSizeError(maxMegabytes);

  let pendingFile: Promise<UploadedFile> | undefined;

  const storage: StorageEngine = {
    _handleFile(_request, { stream, originalname, mimetype }, callback) {
      pendingFile = fileStore
        .writeFile(stream)
        .then(file => ({ ...file, name: originalname, mimeType: mimetype }));
      pendingFile.then(() => callback(), callback);
    },
    _removeFile(_request, _file, callback) {
      pendingFile
        ?.then(file => fileStore.deleteFile(file.ref))
        .then(() => callback(null), callback);
    },
  };

  const parseMultipartBody = multer({
    storage,
    defParamCharset: 'utf8',
    limits: {
      fileSize: maxFileBytes,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTES,
      fieldNestingDepth: 0,
    },
  }).single('file');

  const error = await new Promise(
    resolve => void parseMultipartBody(request, response, resolve),
  );
  if (error) throw convertUploadError(error, maxMegabytes);
  return pendingFile;
}
