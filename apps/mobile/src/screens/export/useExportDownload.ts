import { useEffect, useRef, useState } from 'react';
import { useAuthenticatedSource } from '../../api/useAuthenticatedSource';
import { useDeviceServices } from '../../device/deviceServices';
import type { LocalFile } from '../../device/files';
import { useAppDispatch } from '../../store/hooks';
import { showSnackbar } from '../../store/snackbar';

type Download =
  | { status: 'idle' | 'failed' }
  | { status: 'running'; byteCount: number }
  | { status: 'completed'; file: LocalFile };

/** Downloads the export, then opens the share sheet. Leaving the screen cancels the download. */
export function useExportDownload(fileName: string) {
  const { files, shareSheet } = useDeviceServices();
  const dispatch = useAppDispatch();
  const source = useAuthenticatedSource('/v1/export');
  const [download, setDownload] = useState<Download>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function shareFile(file: LocalFile) {
    shareSheet
      .shareFile(file)
      .catch(() =>
        dispatch(showSnackbar({ text: "The file couldn't be shared." })),
      );
  }

  async function startDownload() {
    if (!source) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    // A cancelled download can still report, and must not replace the next one's state.
    function reportState(state: Download) {
      if (!signal.aborted) setDownload(state);
    }

    reportState({ status: 'running', byteCount: 0 });
    try {
      const file = await files.downloadFile({
        url: source.uri,
        headers: source.headers,
        name: fileName,
        mimeType: 'application/zip',
        signal,
        onProgress: byteCount => reportState({ status: 'running', byteCount }),
      });
      reportState({ status: 'completed', file });
      if (!signal.aborted) shareFile(file);
    } catch {
      reportState({ status: 'failed' });
    }
  }

  function cancelDownload() {
    controllerRef.current?.abort();
    setDownload({ status: 'idle' });
  }

  return { download, startDownload, cancelDownload, shareFile };
}
