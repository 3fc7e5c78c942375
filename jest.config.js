// Packages that publish ES modules, JSX or TypeScript for React Native.
const UNCOMPILED_PACKAGES = [
  '@dr.pogodin',
  '@expo',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'expo[^/]*',
  'immer',
  'lucide-react-native',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    testMatch,
    testPathIgnorePatterns: [
      '/node_modules/',
      '<rootDir>/e2e/',
      '<rootDir>/__tests__/server/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server)/'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/setup.ts'],
    transform: {'\\.(jsx|mjs)$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  // A worker's heap grows with each screen test file. The limit also keeps
  // Jest from running every file in one process on a two-core machine.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    // Only components and native adapters depend on the platform.
    createProject('android', [
      '<rootDir>/**/*.test.tsx',
      '<rootDir>/services/native/**/*.test.ts',
    ]),
  ],
};
