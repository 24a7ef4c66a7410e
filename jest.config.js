const iosPreset = require('jest-expo/ios/jest-preset');

// Tests that depend on local time expect this zone. It has daylight saving time and is not UTC.
process.env.TZ = 'Europe/Athens';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const iosCaller = { name: 'metro', bundler: 'jest', platform: 'ios', supportsReactCompiler: true };

module.exports = {
  globalSetup: '<rootDir>/test/buildSampleContent.js',
  // The first screen test of a worker compiles React Native, which is slow on a cold cache.
  testTimeout: 180_000,
  // The default leaves one core idle, which on two cores runs every suite in one process.
  maxWorkers: '100%',
  projects: [
    { displayName: 'node', testMatch: ['<rootDir>/**/*.test.ts'], moduleNameMapper },
    {
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/test/setUpScreenTests.js'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: iosCaller }], '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: iosPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(lucide-react-native|'),
      ),
    },
  ],
};
