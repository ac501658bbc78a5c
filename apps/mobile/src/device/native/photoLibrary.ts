import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../photoLibrary';
import { describeLocalFile } from './localFiles';

const MAX_SELECTION_COUNT = 20;

export const photoLibrary: PhotoLibrary = {
  async pickPhotos() {
    const { assets, didCancel, errorCode, errorMessage } =
      await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: MAX_SELECTION_COUNT,
        // Converts HEIC on iOS, which the library would label as JPEG unconverted.
        assetRepresentationMode: 'compatible',
      });
    if (didCancel) return { status: 'cancelled' };
    if (errorCode === 'permission') return { status: 'denied' };
    if (!assets) {
      throw new Error(`launchImageLibrary failed: ${String(errorMessage)}`);
    }

    const files = assets.flatMap(({ uri, fileName, type }) =>
      uri ? [describeLocalFile({ uri, name: fileName, mimeType: type })] : [],
    );
    return { status: 'picked', files };
  },
};
