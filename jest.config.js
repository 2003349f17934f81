const ESM_PACKAGE_PATTERNS = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@bam\\.tech',
  'uuid',
  'stream-json',
  'stream-chain',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ESM_PACKAGE_PATTERNS.join('|')})/)`,
  ],
  // The first rendered test of a run transforms React Native with a cold cache.
  testTimeout: 120000,
};
