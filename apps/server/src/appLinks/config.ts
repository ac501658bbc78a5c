import { z } from 'zod';

const storeUrlSchema = z.url({ protocol: /^https$/ });

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(
    /^([\dA-F]{2}:){31}[\dA-F]{2}$/,
    'Expected a SHA-256 fingerprint: 32 hex pairs joined by colons',
  );

/** docs/phone-builds.md describes each variable. */
export const appLinkEnvironmentSchema = z.object({
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[\dA-Z]{10}$/, 'Expected 10 capital letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(fingerprintSchema))
    .optional(),
  APP_STORE_URL: storeUrlSchema.optional(),
  PLAY_STORE_URL: storeUrlSchema.optional(),
});

export interface AppLinkConfig {
  appleTeamId?: string;
  androidFingerprints?: string[];
  installLinks: { label: string; url: string }[];
}

export function buildAppLinkConfig(
  variables: z.output<typeof appLinkEnvironmentSchema>,
): AppLinkConfig {
  const stores = [
    { label: 'App Store', url: variables.APP_STORE_URL },
    { label: 'Google Play', url: variables.PLAY_STORE_URL },
  ];
  return {
    appleTeamId: variables.APPLE_TEAM_ID,
    androidFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
    installLinks: stores.flatMap(({ label, url }) =>
      url ? [{ label, url }] : [],
    ),
  };
}
