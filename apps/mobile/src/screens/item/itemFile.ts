import type { Item } from '@tuckaway/contract';
import { useCallback, useState } from 'react';
import { useAuthenticatedSource } from '../../api/useAuthenticatedSource';
import { useDeviceServices } from '../../device/deviceServices';
import type { LocalFile } from '../../device/files';
import { useAppDispatch } from '../../store/hooks';
import { showSnackbar } from '../../store/snackbar';

export const DOWNLOAD_FAILURE_MESSAGE =
  "The file couldn't be downloaded. Check your connection and try again.";

/** Returns the in-app viewer for the item's file, or `null` when there is none. */
export function getViewerType(item: Item): 'image' | 'pdf' | null {
  if (item.status === 'queued') return null;
  if (item.kind === 'image' || item.kind === 'screenshot') return 'image';
  return item.fileMimeType === 'application/pdf' ? 'pdf' : null;
}

export function useFileSource(item: Item) {
  return useAuthenticatedSource(`/v1/items/${item.id}/file`);
}

export function useFileDownload(item: Item): () => Promise<LocalFile> {
  const { files } = useDeviceServices();
  const source = useFileSource(item);
  const name = item.fileName ?? item.title;
  const mimeType = item.fileMimeType ?? 'application/octet-stream';

  return useCallback(async () => {
    if (!source) throw new Error('A file download requires a session.');
    return files.downloadFile({
      url: source.uri,
      headers: source.headers,
      name,
      mimeType,
      // An item's file never changes.
      cacheKey: item.id,
    });
  }, [files, source, name, mimeType, item.id]);
}

/** Hands the original file to other apps, and reports a failure in a snackbar. */
export function useFileActions(item: Item) {
  const { files, shareSheet } = useDeviceServices();
  const dispatch = useAppDispatch();
  const downloadFile = useFileDownload(item);
  const [isDownloading, setIsDownloading] = useState(false);

  async function runFileAction(
    action: (file: LocalFile) => Promise<void>,
    failureMessage: string,
  ) {
    setIsDownloading(true);
    const file = await downloadFile().catch(() => null);
    setIsDownloading(false);
    if (!file) {
      dispatch(showSnackbar({ text: DOWNLOAD_FAILURE_MESSAGE }));
      return;
    }
    await action(file).catch(() =>
      dispatch(showSnackbar({ text: failureMessage })),
    );
  }

  return {
    isDownloading,
    openFile: () =>
      void runFileAction(
        files.openFile,
        'No app on this phone can open this file.',
      ),
    shareFile: () =>
      void runFileAction(shareSheet.shareFile, "The file couldn't be shared."),
  };
}
