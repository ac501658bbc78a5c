import type { DocumentPicker } from '../../../apps/mobile/src/device/documentPicker';
import type { LocalFile } from '../../../apps/mobile/src/device/files';
import type { PhotoLibrary } from '../../../apps/mobile/src/device/photoLibrary';
import { toLocalFile } from './files';

function openFileDialog(attributes: {
  accept?: string;
  multiple: boolean;
}): Promise<LocalFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', ...attributes });
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? [], toLocalFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos() {
    const files = await openFileDialog({ accept: 'image/*', multiple: true });
    return files.length > 0
      ? { status: 'picked', files }
      : { status: 'cancelled' };
  },
};

export const documentPicker: DocumentPicker = {
  pickDocuments: ({ allowMultiple }) =>
    openFileDialog({ multiple: allowMultiple }),
};
