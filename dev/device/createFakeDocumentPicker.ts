import type { DocumentPicker } from '../../apps/mobile/src/device/documentPicker';
import type { LocalFile } from '../../apps/mobile/src/device/files';

interface FakeDocumentPicker extends DocumentPicker {
  setSelection: (files: LocalFile[]) => void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let selection: LocalFile[] = [];

  return {
    pickDocuments: () => Promise.resolve(selection),
    setSelection(files) {
      selection = files;
    },
  };
}
