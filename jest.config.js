const expoPreset = require('jest-expo/jest-preset');

const sharedOptions = {
  resolver: '<rootDir>/test/setup/resolver.js',
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dev/package.json'],
  transformIgnorePatterns: [
    expoPreset.transformIgnorePatterns[0].replace(
      '(?!(',
      '(?!(@shopify/flash-list|@native-html|@bugsnag|react-error-boundary|react-freeze|@jsamr|',
    ),
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  clearMocks: true,
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeModules.ts',
      '<rootDir>/test/setup/lifecycle.ts',
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/setup/createTestDirectory.js',
  globalTeardown: '<rootDir>/test/setup/removeTestDirectory.js',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,test,dev,bench,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/e2e/'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
