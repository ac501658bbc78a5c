import type { LocalFile } from './files';

/** Shares to other apps. Each call also resolves when the user cancels. */
export interface ShareSheet {
  shareLink: (link: { url: string; title: string }) => Promise<void>;
  /** `file` must be a result of `Files.downloadFile`. */
  shareFile: (file: LocalFile) => Promise<void>;
}
