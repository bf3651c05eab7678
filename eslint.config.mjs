import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/testing/**'];

const developmentImports = {
  regex: '^(\\.\\./)+(dev|e2e)/|/testing/',
  message: 'Production code does not import development or test code.',
};

const nativeImports = {
  group: [
    '**/platform/native/**',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-background-actions',
    'react-native-config',
    'react-native-fs',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
    'react-native-sqlite-storage',
  ],
  message: 'Only platform/native imports a native-only library. Use the Platform interfaces.',
};

const reactImports = {
  regex: '^(react|react-native|zustand)$',
  message: 'This layer does not depend on React.',
};

const interfaceLayers = ['screens', 'navigation', 'components', 'hooks', 'theme'];

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message: 'Imports run one way: screens, store, services, then domain, database and api.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentImports, ...patterns] }] },
  };
}

export default defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/build/',
      '.cache/',
      'test-results/',
      'playwright-report/',
      '**/schema.d.ts',
    ],
  },
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // An error's message can quote a user's text, and logError leaves it out.
    files: ['mobile/src/**'],
    ignores: ['mobile/src/utils/logError.ts', '**/*.test.*', 'mobile/src/testing/**'],
    rules: { 'no-console': 'error' },
  },
  restrictImports('backend/src/**'),
  restrictImports('mobile/src/**', nativeImports),
  restrictImports(
    `mobile/src/{${interfaceLayers}}/**`,
    nativeImports,
    forbidLayers('database', 'api'),
  ),
  restrictImports(
    'mobile/src/store/**',
    nativeImports,
    forbidLayers(...interfaceLayers, 'database', 'api'),
  ),
  restrictImports(
    'mobile/src/services/**',
    nativeImports,
    reactImports,
    forbidLayers(...interfaceLayers, 'store'),
  ),
  restrictImports(
    'mobile/src/{database,api}/**',
    nativeImports,
    reactImports,
    forbidLayers(...interfaceLayers, 'store', 'services'),
  ),
  restrictImports(
    'mobile/src/domain/**',
    nativeImports,
    reactImports,
    forbidLayers(...interfaceLayers, 'store', 'services', 'database'),
  ),
  restrictImports(
    'mobile/src/platform/native/**',
    forbidLayers('screens', 'navigation', 'store', 'services'),
  ),
);
