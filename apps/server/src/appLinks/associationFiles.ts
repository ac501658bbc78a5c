import { APPLICATION_ID, DEEP_LINK_TARGETS } from '@tuckaway/contract';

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
