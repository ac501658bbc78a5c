import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SERVER_INFRASTRUCTURE = [
  'crypto',
  'db',
  'email',
  'files',
  'http',
  'jobs',
  'logging',
  'nlp',
  'threads',
  'time',
];
const TEST_FILES = ['**/__tests__/**', 'test/**'];

const MISSING_ON_PHONE_MESSAGE = 'Hermes and React Native do not implement it.';
const GLOBALS_MISSING_ON_PHONE = [
  'crypto',
  'document',
  'DOMParser',
  'FinalizationRegistry',
  'localStorage',
  'location',
];
const METHODS_MISSING_ON_PHONE = [
  'formatRange',
  'formatToParts',
  'throwIfAborted',
  'toSorted',
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'apps/mobile/android',
    'apps/mobile/ios',
  ]),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            {
              target: [
                'apps/*/src/**',
                'apps/mobile/{App.tsx,index.js}',
                'packages/*/src/**',
              ],
              from: ['dev', 'test', 'bench'],
              message:
                'Production code imports nothing from dev/, test/ or bench/.',
            },
            {
              target: SERVER_INFRASTRUCTURE.map(
                name => `apps/server/src/${name}`,
              ),
              from: 'apps/server/src',
              except: [...SERVER_INFRASTRUCTURE, 'paths.ts'],
              message: 'Infrastructure imports no feature.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/{mobile,extension}/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    // The types declare these APIs, and Jest and the browser have them.
    files: ['apps/mobile/{App.tsx,src/**}', 'packages/contract/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_ON_PHONE.map(name => ({
          name,
          message: MISSING_ON_PHONE_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: MISSING_ON_PHONE_MESSAGE,
        },
        ...METHODS_MISSING_ON_PHONE.map(property => ({
          property,
          message: MISSING_ON_PHONE_MESSAGE,
        })),
      ],
    },
  },
  {
    // Tests and tool configuration are linted, but not type-checked.
    files: [...TEST_FILES, '**/*.js', '*.config.ts'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
