import { readFile } from 'node:fs/promises';

/** Matches a path in dev/, test/, bench/ or a __tests__/ directory of this repository. */
export const DEVELOPMENT_FILE_PATTERN =
  /^(?!.*node_modules\/).*\b(dev|test|bench|__tests__)\//;

export async function listBundledFiles(
  sourceMapPath: string,
): Promise<string[]> {
  return JSON.parse(await readFile(sourceMapPath, 'utf8')).sources;
}
