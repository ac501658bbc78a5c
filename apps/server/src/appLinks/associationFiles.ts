import { DEEP_LINK_TARGETS } from '@tuckaway/contract';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.tuckaway';

export function buildAppleAssociation(teamId: string) {
  return {
    applinks: {
      details: [
        {
          appIDs: [`${teamId}.${APPLICATION_ID}`],
          components: DEEP_LINK_TARGETS.map(target => ({
            '/': `/${target}/*`,
          })),
        },
      ],
    },
  };
}

export function buildAndroidAssociation(fingerprints: string[]) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ];
}
