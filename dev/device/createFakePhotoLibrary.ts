import type {
  PhotoLibrary,
  PhotoSelection,
} from '../../apps/mobile/src/device/photoLibrary';

interface FakePhotoLibrary extends PhotoLibrary {
  setSelection: (selection: PhotoSelection) => void;
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  let selection: PhotoSelection = { status: 'cancelled' };

  return {
    pickPhotos: () => Promise.resolve(selection),
    setSelection(nextSelection) {
      selection = nextSelection;
    },
  };
}
