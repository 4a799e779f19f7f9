const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const PRODUCTION_DIRECTORIES = [
  'app',
  'components',
  'hooks',
  'providers',
  'services',
  'core',
  'constants',
  'locales',
  'modules',
];
const PRODUCTION_FILES = ['index.tsx', `{${PRODUCTION_DIRECTORIES.join(',')}}/**/*.{ts,tsx}`];

function forbidImports(target, from) {
  return { target, from };
}

/** Imports point one way: app → components → hooks → providers → services → core. */
const IMPORT_ZONES = [
  forbidImports(['index.tsx', ...PRODUCTION_DIRECTORIES], ['dev', 'test']),
  forbidImports(['components', 'hooks', 'providers', 'services', 'core', 'locales'], 'app'),
  forbidImports(['hooks', 'services', 'core', 'locales', 'constants'], 'components'),
  forbidImports(['services', 'core', 'locales', 'constants'], ['hooks', 'providers']),
  forbidImports(['core', 'constants'], ['services', 'locales']),
  forbidImports('core/card', 'core/pdf'),
  forbidImports('core/pdf', 'core/card'),
];

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

const NODE_MODULES = { group: ['node:*'], message: 'Hermes has no Node modules.' };
const DEVICE_SERVICES = {
  group: ['**/device', '**/device/**'],
  message: 'Only index.tsx imports services/device.',
};
const FRAMEWORKS = {
  regex: '^(react|expo|@react-native|@expo)',
  message: 'This directory is plain TypeScript: no React and no Expo.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2 MB.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'build', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'WebAssembly', 'crypto', 'document', 'window', 'fetch', '__DEV__'],
      ],
    },
  },
  {
    files: ['{app,components,hooks,providers,locales}/**'],
    rules: restrictImports(NODE_MODULES, DEVICE_SERVICES, ICON_BARREL),
  },
  {
    files: ['{core,services}/**'],
    ignores: ['services/device/**', 'services/interfaces.ts'],
    rules: restrictImports(NODE_MODULES, DEVICE_SERVICES, FRAMEWORKS),
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
