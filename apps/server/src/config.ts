import express from 'express';
import { z } from 'zod';
import { agentEnvironmentSchema, buildAgentConfig } from './agent/config';
import {
  appLinkEnvironmentSchema,
  buildAppLinkConfig,
} from './appLinks/config';
import { billingEnvironmentSchema, buildBillingConfig } from './billing/config';
import { createParsingSchema } from './configVariables';
import {
  buildIdentityConfig,
  identityEnvironmentSchema,
} from './identity/config';
import { StartupError } from './logging/StartupError';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTS.includes(new URL(url).hostname);
}

const trustedProxiesSchema = createParsingSchema(addresses => {
  // Express throws for a list that it cannot parse.
  express().set('trust proxy', addresses);
  return addresses;
}, 'Expected comma-separated IP addresses or subnets');

/** docs/configuration.md describes each variable. */
const environmentSchema = z.object({
  ROLE: z.enum(['api', 'worker', 'all']).default('all'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  TRUSTED_PROXIES: trustedProxiesSchema.default('loopback'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  ENCRYPTION_KEY: z
    .string()
    .regex(
      /^[\da-f]{64}$/i,
      'Expected 64 hex digits; run `openssl rand -hex 32`',
    ),
  FILE_DIRECTORY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM: z.string(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  ...agentEnvironmentSchema.shape,
  ...appLinkEnvironmentSchema.shape,
  ...billingEnvironmentSchema.shape,
  ...identityEnvironmentSchema.shape,
});

export type Environment = Record<string, string | undefined>;

function parseEnvironment(environment: Environment) {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = environmentSchema.safeParse(
    Object.fromEntries(nonEmptyEntries),
    {
      error: issue => (issue.input === undefined ? 'Required' : undefined),
    },
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    issue => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new StartupError(['Invalid configuration:', ...lines].join('\n'));
}

export function loadConfig(environment: Environment) {
  const variables = parseEnvironment(environment);
  return {
    role: variables.ROLE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    trustedProxies: variables.TRUSTED_PROXIES,
    databaseUrl: variables.DATABASE_URL,
    encryptionKey: Buffer.from(variables.ENCRYPTION_KEY, 'hex'),
    fileDirectory: variables.FILE_DIRECTORY,
    smtp: {
      url: variables.SMTP_URL,
      from: variables.EMAIL_FROM,
      isTlsRequired: !isLoopbackUrl(variables.SMTP_URL),
    },
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
    agent: buildAgentConfig(variables),
    appLinks: buildAppLinkConfig(variables),
    billing: buildBillingConfig(variables),
    identity: buildIdentityConfig(variables),
  };
}

export type Config = ReturnType<typeof loadConfig>;

function isDatabaseConnectionPrivate(databaseUrl: string): boolean {
  const { hostname, searchParams } = new URL(databaseUrl);
  // As in pg, the last of a repeated parameter applies.
  const { host = decodeURIComponent(hostname), sslmode } =
    Object.fromEntries(searchParams);
  const isLocal = LOOPBACK_HOSTS.includes(host) || host.startsWith('/');
  return isLocal || sslmode === 'verify-full';
}

/** Throws unless all traffic that leaves this machine is encrypted. */
export function assertEncryptedTransport(config: Config): void {
  if (!config.publicUrl.startsWith('https:')) {
    throw new StartupError('PUBLIC_URL must start with https://.');
  }
  if (!isDatabaseConnectionPrivate(config.databaseUrl)) {
    throw new StartupError(
      'DATABASE_URL names a remote host, so it needs sslmode=verify-full.',
    );
  }
}
