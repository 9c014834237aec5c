// Separate from jest.config.js because these tests need ffmpeg and espeak-ng.
module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/scripts/**/*.test.ts'],
  // One import runs ffmpeg about 300 times.
  testTimeout: 300_000,
};
