import { expect, it } from 'vitest';
import { runNpm } from '../support/spawnBuiltServer';
import { DEVELOPMENT_FILE_PATTERN, listBundledFiles } from './listBundledFiles';

const BUNDLE_TIMEOUT_MS = 15 * 60_000;

it.each(['ios', 'android'])(
  'builds the %s bundle without a development file',
  { timeout: BUNDLE_TIMEOUT_MS },
  async platform => {
    const mapPath = `dist/${platform}/bundle.map`;

    await runNpm(
      'run',
      `bundle:${platform}`,
      '--workspace=apps/mobile',
      '--',
      '--sourcemap-output',
      mapPath,
    );

    const files = await listBundledFiles(`apps/mobile/${mapPath}`);
    expect(files).toContainEqual(expect.stringMatching(/\/App\.tsx$/));
    expect(files.filter(file => DEVELOPMENT_FILE_PATTERN.test(file))).toEqual(
      [],
    );
  },
);
