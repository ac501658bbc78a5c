import { createWriteStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import packageJson from '../package.json';
import { buildExtension } from './buildExtension';

function parseServerOrigin(serverUrl: string): string {
  const url = URL.canParse(serverUrl) ? new URL(serverUrl) : undefined;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      `The server URL must be an https origin, such as https://api.tuckaway.example; received "${serverUrl}".`,
    );
  }
  return url.origin;
}

/** Returns the path of a ZIP for the Chrome Web Store. */
export async function buildRelease(
  serverUrl: string,
  releaseDirectory: string,
): Promise<string> {
  const outputDirectory = path.join(releaseDirectory, 'unpacked');
  await buildExtension({
    serverOrigin: parseServerOrigin(serverUrl),
    outputDirectory,
  });

  const zipFile = new ZipFile();
  for (const fileName of await readdir(outputDirectory)) {
    zipFile.addFile(path.join(outputDirectory, fileName), fileName);
  }
  zipFile.end();

  const zipPath = path.join(
    releaseDirectory,
    `tuckaway-extension-${packageJson.version}.zip`,
  );
  await pipeline(zipFile.outputStream, createWriteStream(zipPath));
  return zipPath;
}
