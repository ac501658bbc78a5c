import type { SharePreview } from '@tuckaway/contract';
import { useState } from 'react';
import {
  useDeviceServices,
  type DeviceServices,
} from '../../device/deviceServices';
import { useManualSave, type SaveContent } from '../add/useManualSave';

/** A link is saved from its source. Of anything else, the recipient gets what the preview shows. */
async function loadSaveContent(
  { appInfo, files }: DeviceServices,
  { title, excerpt, sourceUrl, imagePath }: SharePreview,
): Promise<SaveContent> {
  if (sourceUrl) return { kind: 'link', title, url: sourceUrl };
  if (!imagePath) return { kind: 'note', title, body: excerpt ?? undefined };

  const file = await files.downloadFile({
    url: appInfo.apiUrl + imagePath,
    headers: {},
    name: 'Shared image.jpg',
    mimeType: 'image/jpeg',
  });
  return { kind: 'image', title, file };
}

/** Saves a shared preview to the Personal Space. */
export function useSavePreview() {
  const services = useDeviceServices();
  const [status, setStatus] = useState<'unsaved' | 'saving' | 'saved'>(
    'unsaved',
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  const saveContents = useManualSave({
    spaceId: undefined,
    onError: setErrorMessage,
  });

  async function savePreview(preview: SharePreview) {
    setStatus('saving');
    setErrorMessage(undefined);
    try {
      const content = await loadSaveContent(services, preview);
      setStatus((await saveContents([content])) ? 'saved' : 'unsaved');
    } catch {
      setErrorMessage("The image couldn't be downloaded. Try again.");
      setStatus('unsaved');
    }
  }

  return { status, errorMessage, savePreview };
}
