import type { LocalFile } from './files';

export type PhotoSelection =
  | { status: 'picked'; files: LocalFile[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface PhotoLibrary {
  pickPhotos: () => Promise<PhotoSelection>;
}
