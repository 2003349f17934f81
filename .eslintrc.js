const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@realm/react',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
  'realm',
];

const UI_DIRECTORIES = [
  './src/app',
  './src/components',
  './src/hooks',
  './src/screens',
];

const IMPORT_BOUNDARIES = [
  { target: './src', from: ['./dev', './test', './e2e', './bench'] },
  {
    target: [...UI_DIRECTORIES, './src/services', './src/theme'],
    from: './src/platform/native',
  },
  { target: ['./src/components', './src/hooks'], from: './src/screens' },
  { target: ['./src/services', './src/theme'], from: UI_DIRECTORIES },
  { target: './src/platform', from: [...UI_DIRECTORIES, './src/services'] },
  {
    target: './src/domain',
    from: [
      ...UI_DIRECTORIES,
      './src/services',
      './src/platform',
      './src/theme',
    ],
  },
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'vendor/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    // Labels name the action; a hint on every control would repeat them.
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      // React Native's config sets up the TypeScript parser for .ts and .tsx only.
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**/*.ts', 'src/**/*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-non-null-assertion': 'error',
        'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/**/*.ts', 'src/**/*.tsx'],
      excludedFiles: ['src/platform/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          ...DEVICE_LIBRARIES.map(name => ({
            name,
            message: 'Only src/platform/native imports device libraries.',
          })),
          {
            name: 'react-native',
            importNames: ['Alert', 'Modal'],
            message: 'Native modals draw above LockOverlay; use useOverlays.',
          },
        ],
      },
    },
  ],
};
