import type { LocalFile } from './files';

export interface DocumentPicker {
  /** Resolves to an empty array when the user cancels. */
  pickDocuments: (options: { allowMultiple: boolean }) => Promise<LocalFile[]>;
}
