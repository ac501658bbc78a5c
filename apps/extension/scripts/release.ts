import path from 'node:path';
import { EXTENSION_DIRECTORY } from './buildExtension';
import { buildRelease } from './buildRelease';

const [serverUrl = ''] = process.argv.slice(2);

try {
  console.log(
    await buildRelease(
      serverUrl,
      path.join(EXTENSION_DIRECTORY, 'dist/release'),
    ),
  );
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
