import { File, Paths } from 'expo-file-system';

/** Writes to the in-memory file system that jest-expo provides. Returns the file's URI. */
export function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}
