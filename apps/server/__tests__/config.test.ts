import { expect, it } from 'vitest';
import { assertEncryptedTransport, loadConfig } from '../src/config';

const ENVIRONMENT = {
  PUBLIC_URL: 'https://tuckaway.example',
  DATABASE_URL: 'postgres://localhost/tuckaway',
  ENCRYPTION_KEY: 'ab'.repeat(32),
  FILE_DIRECTORY: 'files',
  SMTP_URL: 'smtp://mail.example',
  EMAIL_FROM: 'hello@tuckaway.example',
};

function checkProductionConfig(variables) {
  assertEncryptedTransport(loadConfig({ ...ENVIRONMENT, ...variables }));
}

it.each([
  [{ ENCRYPTION_KEY: '' }, 'ENCRYPTION_KEY: Required'],
  [{ ENCRYPTION_KEY: 'short' }, 'openssl rand'],
  [{ PORT: 'eighty' }, 'PORT'],
  [
    { PUBLIC_URL: 'http://tuckaway.example' },
    'PUBLIC_URL must start with https://',
  ],
  [{ TRUSTED_PROXIES: 'proxy.example' }, 'TRUSTED_PROXIES'],
])('refuses to start production with %j', (variables, expectedMessage) => {
  expect(() => checkProductionConfig(variables)).toThrow(expectedMessage);
});

it.each([
  '',
  'sslmode=disable',
  'sslmode=require&uselibpqcompat=true',
  'sslmode=verify-ca',
  'sslmode=verify-full&sslmode=disable',
])('refuses a remote database with the parameters "%s"', parameters => {
  expect(() =>
    checkProductionConfig({
      DATABASE_URL: `postgres://db.example/tuckaway?${parameters}`,
    }),
  ).toThrow('sslmode=verify-full');
});

it.each([
  'postgres://localhost/tuckaway',
  'postgres:///tuckaway?host=/var/run/postgresql',
  'postgres://db.example/tuckaway?sslmode=verify-full',
])('accepts the database address %s', databaseUrl => {
  expect(() =>
    checkProductionConfig({ DATABASE_URL: databaseUrl }),
  ).not.toThrow();
});

it('requires TLS to a remote mail server', () => {
  expect(loadConfig(ENVIRONMENT).smtp.isTlsRequired).toBe(true);
});
