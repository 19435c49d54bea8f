import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

/** The app's layers, highest first. A layer may import only the layers after it. */
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['stores'],
  ['services'],
  ['fleet', 'monitor', 'lan', 'alarms', 'navigation'],
  ['platform', 'theme', 'lib', 'locales'],
  ['shared'],
].map((layer) => layer.map((directory) => `./src/${directory}`));

const SHIPPED_PATHS = ['./index.ts', './src', './modules', './functions'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: app, components, stores, services, pure logic, shared.',
  })),
  { target: SHIPPED_PATHS, from: ['./dev', './test', './bench', './scripts'] },
  { target: './src', from: ['./modules', './functions'] },
  { target: './functions', from: './src', except: ['./shared'] },
  { target: './functions', from: './modules' },
  { target: './functions/src', from: './functions/adapters' },
  { target: './modules', from: './src', except: ['./platform'] },
  { target: './modules', from: './functions' },
  { target: './scripts', from: './src', except: ['./shared', './platform'] },
  { target: './scripts', from: ['./dev', './test', './bench'] },
];

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    '.cache',
    'test-results',
    '**/android',
    '**/ios',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      // These parse every imported package; tsc already reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXAttribute[name.name='android_ripple']",
          message: 'Touchable supplies the press feedback.',
        },
      ],
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?firebase(/|$)',
              allowTypeImports: true,
              message: 'Only src/services imports firebase.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['modules/rfb/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }],
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'process', 'window', 'document'],
    },
  },
]);
