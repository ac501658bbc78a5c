import { cp, mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { renderBookmarkFile, renderLink } from '../fixtures/bookmarks';
import { createScreenshot, drawText } from '../fixtures/images';
import { createPdf, createScannedPage } from '../fixtures/pdfs';
import { runImport } from '../support/imports';
import { searchTitles } from '../support/runSearch';
import { runNpm, spawnBuiltServer } from '../support/spawnBuiltServer';
import { useTestServer } from '../support/useTestServer';
import { DEVELOPMENT_FILE_PATTERN, listBundledFiles } from './listBundledFiles';

// Provides the database, the stand-ins and the test login. It runs no worker.
const host = useTestServer({ environment: { ROLE: 'api' } });
let user;

/** Copies the server, and links only the packages that `npm ci --omit=dev` would install for it. */
async function installServer(rootDirectory) {
  await cp('apps/server', path.join(rootDirectory, 'apps/server'), {
    recursive: true,
  });
  const listing = await runNpm(
    'ls',
    '--workspace=apps/server',
    '--omit=dev',
    '--all',
    '--parseable',
  );
  const hoistedPaths = listing
    .split('\n')
    .map(packagePath => path.relative('.', packagePath))
    .filter(packagePath => packagePath.lastIndexOf('node_modules') === 0);

  for (const packagePath of hoistedPaths) {
    const linkPath = path.join(rootDirectory, packagePath);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(path.resolve(packagePath), linkPath);
  }
}

beforeAll(async () => {
  await runNpm('run', 'build');
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'tuckaway-build-'));
  await installServer(rootDirectory);
  const builtServer = await spawnBuiltServer(
    // Without NODE_PRESERVE_SYMLINKS, a linked package would resolve its imports in the checkout.
    { ...host.environment, ROLE: 'all', NODE_PRESERVE_SYMLINKS: '1' },
    rootDirectory,
  );
  user = await host.createUser({ plan: 'pro' });
  user.api.defaults.baseURL = builtServer.url;

  return async () => {
    await builtServer.stop();
    await rm(rootDirectory, { recursive: true });
  };
});

it('contains no development file', async () => {
  const mapPaths = (await readdir('apps/server/dist'))
    .filter(name => name.endsWith('.map'))
    .map(name => path.join('apps/server/dist', name));

  const files = (await Promise.all(mapPaths.map(listBundledFiles))).flat();

  expect(files).toContain('../src/items/createItem.ts');
  expect(files.filter(file => DEVELOPMENT_FILE_PATTERN.test(file))).toEqual([]);
});

it('has no test login', async () => {
  const response = await user.api.post('/dev/sessions', { email: user.email });

  expect(response.status).toBe(404);
});

it('emails a sign-in code', async () => {
  await user.api.post('/v1/auth/email-codes', { email: user.email });

  expect(host.standIns.smtpCapture.emails).toMatchObject([
    { subject: expect.stringMatching(/^\d{6} is your Tuckaway code$/) },
  ]);
});

it('sorts a note', async () => {
  const item = await user.saveProcessedItem({
    body: 'Flights to Lisbon and a hotel near the old town for our trip.',
  });

  expect(item).toMatchObject({ status: 'ready', categoryName: 'Travel' });
});

it('finds a note by meaning', async () => {
  await user.saveProcessedItem({
    title: 'Guacamole',
    body: 'Mash with lime juice, onion and salt. Serve with tortilla chips.',
  });

  expect(await searchTitles(user, 'that avocado recipe')).toContain(
    'Guacamole',
  );
});

it('reads a screenshot', async () => {
  const image = await createScreenshot([drawText('Tuesday tempo run')]);

  const item = await user.saveProcessedItem({
    file: new File([image], 'plan.png', { type: 'image/png' }),
  });

  expect(item.ocrText).toContain('tempo run');
});

it('reads a scanned PDF', async () => {
  const pdf = await createPdf([await createScannedPage('Boiler warranty')]);

  const item = await user.saveProcessedItem({
    file: new File([pdf], 'scan.pdf'),
  });

  expect(item.ocrText).toContain('Boiler warranty');
});

it('imports bookmarks', async () => {
  const bookmarks = renderBookmarkFile([renderLink(`${host.url}/health`)]);

  expect(await runImport(user, bookmarks)).toMatchObject({ createdCount: 1 });
});
