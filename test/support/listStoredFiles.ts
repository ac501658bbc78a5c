import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Returns the paths of all files in a file store's directory. */
export async function listStoredFiles(
  fileDirectory: string,
): Promise<string[]> {
  const entries = await readdir(fileDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}
