import { expect, it } from 'vitest';
import { connectClient } from '../src/db/migrateDatabase';
import { startServer } from '../src/startServer';

it('refuses a FILE_DIRECTORY that cannot be written', async () => {
  const config = { fileDirectory: 'package.json/files' };

  await expect(startServer({ config })).rejects.toThrow(
    'FILE_DIRECTORY must be a writable directory',
  );
});

it('names a missing sslrootcert file', async () => {
  await expect(
    connectClient('postgres://localhost/tuckaway?sslrootcert=missing.pem'),
  ).rejects.toThrow(/DATABASE_URL is invalid .*missing\.pem/);
});
