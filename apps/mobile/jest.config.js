const path = require('node:path');

// Code that mixes local time and UTC fails in a zone with an offset.
process.env.TZ = 'America/Los_Angeles';

/** Prefixes of the packages that publish ES modules or uncompiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@hookform',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
];

const lucideDirectory = path.dirname(require.resolve('lucide-react-native'));

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  maxWorkers: 2,
  // This also keeps tests out of Jest's own process, where a leaked timer would block the exit.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 180_000,
  globalSetup: './__tests__/support/startServer.js',
  globalTeardown: './__tests__/support/stopServer.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './jest.setup.js',
  ],
  moduleNameMapper: {
    // Only axios's Node build can reach the test server.
    '^axios$': require.resolve('axios'),
    '^lucide-react-native/icons/(.*)$': `${lucideDirectory}/icons/$1.js`,
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};
