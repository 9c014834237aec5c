const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

const NODE_TEST_DIRECTORIES = ['content', 'domain', 'release'];
const PLATFORM_TEST_DIRECTORIES = ['components', 'screens', 'services', 'stores'];

function getTestPatterns(directories) {
  return directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`);
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironmentOptions: { globalsCleanup: 'off' },
    setupFilesAfterEnv: ['<rootDir>/test/setup/platform.ts'],
    testMatch: getTestPatterns(PLATFORM_TEST_DIRECTORIES),
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/test/setup/timeZoneEnvironment.js',
      setupFilesAfterEnv: ['<rootDir>/test/setup/propertyTests.ts'],
      testMatch: getTestPatterns(NODE_TEST_DIRECTORIES),
      moduleNameMapper,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
