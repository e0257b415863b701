const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A layer may import only from the layers listed after it.
const LAYERS = [
  [
    './index.tsx',
    './services/create-device-services.ts',
    './dev',
    './tests',
    './e2e',
    './bench',
    './scripts',
  ],
  ['./SwitchbackApp.tsx'],
  ['./app'],
  ['./components/!(ui)/**'],
  ['./hooks'],
  ['./components/ui'],
  ['./context'],
  ['./services/use-cases'],
  ['./services/storage'],
  ['./services/device'],
  ['./services/types.ts', './services/interfaces'],
  ['./lib', './constants'],
];
const DEVICE_LAYER_INDEX = LAYERS.findIndex(([path]) => path === './services/device');

const upwardImportZones = LAYERS.flatMap((targets, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((from) => ({ target: targets, from, message: 'See the layers in ARCHITECTURE.md.' })),
);

const deviceAdapterZone = {
  target: LAYERS.slice(1, DEVICE_LAYER_INDEX).flat(),
  from: './services/device',
  message: 'Only the entry points import device adapters; use Services.',
};

const BARREL_PACKAGES = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/newsreader',
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...upwardImportZones, deviceAdapterZone] }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: BARREL_PACKAGES.map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import by subpath; the barrel adds the whole package to the bundle.',
          })),
        },
      ],
    },
  },
  {
    files: ['**/*.test.ts', '**/*.test.tsx', 'tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'import/no-restricted-paths': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
