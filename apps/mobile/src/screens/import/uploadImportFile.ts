import {
  BYTES_PER_MEGABYTE,
  IMPORT_TOO_LARGE_MESSAGE,
  MAX_IMPORT_TEXT_MEGABYTES,
  MAX_IMPORT_ZIP_MEGABYTES,
} from '@tuckaway/contract';
import { api } from '../../api/baseApi';
import { toRequestError, type RequestError } from '../../api/requestError';
import { createUploadAdapter } from '../../api/uploadAdapter';
import type { LocalFile } from '../../device/files';
import {
  clearImportUpload,
  startImportUpload,
  updateImportUpload,
} from '../../store/importUpload';
import type { AppThunk } from '../../store/types';

const TOO_LARGE_ERROR: RequestError = {
  code: 'payload_too_large',
  message: IMPORT_TOO_LARGE_MESSAGE,
  isUnreachable: false,
};

function isTooLarge({ name, mimeType, size }: LocalFile): boolean {
  const isZip = /\.zip$/i.test(name) || mimeType.includes('zip');
  const maxMegabytes = isZip
    ? MAX_IMPORT_ZIP_MEGABYTES
    : MAX_IMPORT_TEXT_MEGABYTES;
  return size > maxMegabytes * BYTES_PER_MEGABYTE;
}

/** Never rejects: a failure is stored with the upload. */
export function uploadImportFile(file: LocalFile): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, httpClient }) => {
    dispatch(startImportUpload(file));
    if (isTooLarge(file)) {
      dispatch(updateImportUpload({ error: TOO_LARGE_ERROR }));
      return;
    }

    const adapter = createUploadAdapter(services.files, {
      fields: {},
      file,
      onProgress: fraction => dispatch(updateImportUpload({ fraction })),
    });
    try {
      await httpClient.post('/v1/imports', undefined, { adapter });
      dispatch(clearImportUpload());
      dispatch(api.util.invalidateTags(['imports']));
    } catch (error) {
      dispatch(updateImportUpload({ error: toRequestError(error) }));
    }
  };
}
