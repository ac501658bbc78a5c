import { existsSync, readdirSync, readFileSync } from 'node:fs';
import {
  APP_SCHEME,
  DEEP_LINK_TARGETS,
  MAX_FILE_MEGABYTES,
} from '@tuckaway/contract';
import { AndroidConfig } from 'expo/config-plugins';
import { readZip } from '../../../../test/fixtures/zipFiles';
import { dependencies } from '../../package.json';
import { darkPalette, lightPalette } from '../../src/theme/palette';
import { readProjectFile, resolveProjectPath } from './readProjectFile';

const NODE_MODULES = resolveProjectPath('../../node_modules');
const buildScript = readProjectFile('android/app/build.gradle');
let manifest;

beforeAll(async () => {
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    resolveProjectPath('android/app/src/main/AndroidManifest.xml'),
  ));
});

function listAttributes(elements = [], name) {
  return elements.flatMap(element => element.$[`android:${name}`] ?? []);
}

function listIntentFilters() {
  return manifest.application[0].activity[0]['intent-filter'].map(filter => ({
    isVerified: filter.$?.['android:autoVerify'] === 'true',
    actions: listAttributes(filter.action, 'name'),
    schemes: listAttributes(filter.data, 'scheme'),
    pathPrefixes: listAttributes(filter.data, 'pathPrefix'),
    mimeTypes: listAttributes(filter.data, 'mimeType'),
  }));
}

function listPermissions({ isRemoved }) {
  const elements = manifest['uses-permission'].filter(
    element => (element.$['tools:node'] === 'remove') === isRemoved,
  );
  return listAttributes(elements, 'name').map(name => name.split('.').at(-1));
}

/** Notifee ships its manifest in a prebuilt archive. */
async function readNotifeeManifest() {
  const directory = `${NODE_MODULES}/@notifee/react-native/android/libs`;
  const archivePath = readdirSync(directory, { recursive: true }).find(name =>
    name.endsWith('.aar'),
  );
  const entries = await readZip(readFileSync(`${directory}/${archivePath}`));
  return entries['AndroidManifest.xml'];
}

async function listLibraryPermissions() {
  const sourceManifests = Object.keys(dependencies)
    .map(name => `${NODE_MODULES}/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(manifestPath))
    .map(manifestPath => readFileSync(manifestPath));
  const xml = [...sourceManifests, await readNotifeeManifest()].join();
  return Array.from(
    xml.matchAll(/<uses-permission[^>]*\.permission\.(\w+)/g),
    ([, permission]) => permission,
  );
}

describe('the manifest', () => {
  it('accepts single and multiple shares of any type', () => {
    expect(listIntentFilters()).toContainEqual(
      expect.objectContaining({
        actions: [
          'android.intent.action.SEND',
          'android.intent.action.SEND_MULTIPLE',
        ],
        mimeTypes: ['*/*'],
      }),
    );
  });

  it('routes every intent to the one running activity', () => {
    expect(
      listAttributes(manifest.application[0].activity, 'launchMode'),
    ).toEqual(['singleTask']);
  });

  it('opens the app’s own scheme', () => {
    expect(listIntentFilters()).toContainEqual(
      expect.objectContaining({ schemes: [APP_SCHEME] }),
    );
  });

  it('has a verified App Link for every deep link target', () => {
    expect(listIntentFilters()).toContainEqual(
      expect.objectContaining({
        isVerified: true,
        schemes: ['https'],
        pathPrefixes: DEEP_LINK_TARGETS.map(target => `/${target}/`),
      }),
    );
  });

  it('requests only the permissions of the app’s features', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('removes every other permission that a library merges in', async () => {
    expect([
      ...listPermissions({ isRemoved: false }),
      ...listPermissions({ isRemoved: true }),
    ]).toEqual(expect.arrayContaining(await listLibraryPermissions()));
  });

  it('blocks the advertising id', () => {
    expect(listPermissions({ isRemoved: true })).toContain('AD_ID');
  });

  it('keeps saved items out of Android backups', () => {
    expect(listAttributes(manifest.application, 'allowBackup')).toEqual([
      'false',
    ]);
  });
});

describe('a release build', () => {
  it('takes its cleartext policy from the build type', () => {
    expect(
      listAttributes(manifest.application, 'usesCleartextTraffic'),
    ).toEqual(['${usesCleartextTraffic}']);
  });

  it('is signed with the release key only', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  it('bundles the production entry point', () => {
    expect(buildScript).toContain('entryFile = file("../../index.js")');
  });
});

it.each([
  ['values', lightPalette],
  ['values-night', darkPalette],
])('launches on the theme’s background in %s', (directory, palette) => {
  expect(
    readProjectFile(`android/app/src/main/res/${directory}/colors.xml`),
  ).toContain(`<color name="background">${palette.background}</color>`);
});

it('stops copying a shared file at the API’s size limit', () => {
  expect(
    readProjectFile('../../patches/react-native-share-menu+6.0.0.patch'),
  ).toContain(`MAX_FILE_MEGABYTES = ${MAX_FILE_MEGABYTES};`);
});
