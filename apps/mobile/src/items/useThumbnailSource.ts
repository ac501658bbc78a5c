import type { ItemSummary } from '@tuckaway/contract';
import type { ImageSource } from 'expo-image';
import { useAuthenticatedSource } from '../api/useAuthenticatedSource';
import { useDeviceServices } from '../device/deviceServices';

/** Returns the server's thumbnail, or the local copy of a photo that is still queued. */
export function useThumbnailSource({
  id,
  kind,
  status,
  thumbnailPath,
}: ItemSummary): ImageSource | undefined {
  const { files } = useDeviceServices();
  const serverSource = useAuthenticatedSource(thumbnailPath);

  const isQueuedPhoto =
    status === 'queued' && (kind === 'image' || kind === 'screenshot');
  const uri = isQueuedPhoto && files.getQueuedFileUri(id);
  return uri ? { uri } : serverSource;
}
