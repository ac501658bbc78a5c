import type { LocalFile } from '../../apps/mobile/src/device/files';
import type { ShareSheet } from '../../apps/mobile/src/device/shareSheet';

interface FakeShareSheet extends ShareSheet {
  sharedLinks: { url: string; title: string }[];
  sharedFiles: LocalFile[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedLinks: FakeShareSheet['sharedLinks'] = [];
  const sharedFiles: LocalFile[] = [];

  return {
    sharedLinks,
    sharedFiles,
    shareLink(link) {
      sharedLinks.push(link);
      return Promise.resolve();
    },
    shareFile(file) {
      sharedFiles.push(file);
      return Promise.resolve();
    },
  };
}
