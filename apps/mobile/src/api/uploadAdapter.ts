import { AxiosError, type AxiosAdapter } from 'axios';
import type { Files, UploadRequest } from '../device/files';

/**
 * Returns an axios adapter that streams a file with the device's uploader, so
 * that an upload passes through the same interceptors as any other request.
 */
export function createUploadAdapter(
  files: Files,
  upload: Omit<UploadRequest, 'url' | 'headers'>,
): AxiosAdapter {
  return async config => {
    const { status, body } = await files
      .uploadFile({
        ...upload,
        url: `${config.baseURL ?? ''}${config.url ?? ''}`,
        headers: { Authorization: String(config.headers.Authorization) },
      })
      .catch((cause: unknown) => {
        throw AxiosError.from(cause, AxiosError.ERR_NETWORK, config);
      });

    const response = {
      status,
      data: body,
      statusText: '',
      headers: {},
      config,
    };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(
      `Upload failed with status ${status}.`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      undefined,
      response,
    );
  };
}
