const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@expo/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    'expo',
    'expo-*',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-modal-datetime-picker',
    'react-native-pdf',
    'react-native-share',
    'react-native-zip-archive',
  ],
  message: 'Only services/native/ imports a device library.',
};
const NATIVE_ADAPTERS = {
  group: ['**/services/native', './native'],
  message: 'Only index.js imports services/native/. Use AppServices.',
};
const DEVELOPMENT_CODE = {
  group: ['**/dev', '**/__tests__', 'react-native-web', 'react-dom'],
  message: 'App source does not import development code.',
};
const APP_RESTRICTIONS = [DEVICE_LIBRARIES, NATIVE_ADAPTERS, DEVELOPMENT_CODE];
const TEST_FILES = ['*.test.ts', '*.test.tsx', '__tests__/**', 'e2e/**'];

function restrictLayers(...directories) {
  return {
    group: directories.map(directory => `**/${directory}`),
    message: 'Imports run one way: components, store, services, models.',
  };
}

function restrictImports(files, patterns) {
  const iconBarrel = {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The barrel adds 2.3 MB of bytecode. Import each icon by path.',
  };
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {paths: [iconBarrel], patterns},
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['*.gen.ts', 'build/', 'coverage/', 'playwright-report/'],
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-restricted-properties': [
          'error',
          ...[
            'DisplayNames',
            'ListFormat',
            'Locale',
            'RelativeTimeFormat',
            'Segmenter',
            'supportedValuesOf',
          ].map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes lacks it.',
          })),
          {property: 'formatToParts', message: 'Hermes lacks it on iOS.'},
          {property: 'toSorted', message: 'Hermes lacks it.'},
        ],
      },
    },
    restrictImports(
      ['App.tsx', '{assets,components,styles,translations}/**/*.{ts,tsx}'],
      APP_RESTRICTIONS,
    ),
    restrictImports(
      ['store/**/*.ts'],
      [...APP_RESTRICTIONS, restrictLayers('components')],
    ),
    restrictImports(
      ['services/**/*.{ts,tsx}'],
      [...APP_RESTRICTIONS, restrictLayers('components', 'store')],
    ),
    restrictImports(
      ['services/native/**/*.{ts,tsx}'],
      [DEVELOPMENT_CODE, restrictLayers('components', 'store')],
    ),
    restrictImports(
      ['models/**/*.ts'],
      [
        ...APP_RESTRICTIONS,
        restrictLayers('components', 'store'),
        {...restrictLayers('services'), allowTypeImports: true},
        {group: ['react', 'react-native'], message: 'Models are pure.'},
      ],
    ),
    restrictImports(['dev/**/*.{ts,tsx}'], [DEVICE_LIBRARIES, NATIVE_ADAPTERS]),
  ],
};
