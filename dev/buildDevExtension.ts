import path from 'node:path';
import {
  buildExtension,
  EXTENSION_DIRECTORY,
} from '../apps/extension/scripts/buildExtension';
import { API_URL } from './server/addresses';

/** Returns the directory to load at chrome://extensions. */
export async function buildDevExtension(): Promise<string> {
  const outputDirectory = path.join(EXTENSION_DIRECTORY, 'dist/development');
  await buildExtension({ serverOrigin: API_URL, outputDirectory });
  return outputDirectory;
}
