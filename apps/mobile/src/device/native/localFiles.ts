import { File, type Directory } from 'expo-file-system';
import type { LocalFile } from '../files';

export function describeLocalFile(source: {
  uri: string;
  name?: string | null;
  mimeType?: string | null;
}): LocalFile {
  const file = new File(source.uri);
  return {
    uri: source.uri,
    name: source.name ?? file.name,
    mimeType: source.mimeType ?? 'application/octet-stream',
    size: file.size,
  };
}

/** Also resolves when `directory` does not exist. */
export function deleteDirectory(directory: Directory): Promise<void> {
  return new Promise(resolve => {
    if (directory.exists) directory.delete();
    resolve();
  });
}
