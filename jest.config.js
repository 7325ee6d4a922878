const { availableParallelism } = require('node:os');
const { transform } = require('jest-expo/jest-preset');

const SOURCE_FILES = '\\.[jt]sx?$';

function project(name, platform, options) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: `${name} on ${platform}`,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...transform, [SOURCE_FILES]: ['babel-jest', { caller }] },
    ...options,
  };
}

const phone = { testMatch: ['<rootDir>/tests/phone/*.test.js?(x)'] };

const screens = (files) => ({
  testMatch: [`<rootDir>/tests/app/${files}.test.js?(x)`],
  globalSetup: '<rootDir>/tests/app/support/compileStyles.cjs',
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/setUp.js'],
  // Metro turns this import into compiled styles. Jest needs telling where they are.
  moduleNameMapper: { 'globals\\.css$': '<rootDir>/tests/app/support/styles.js' },
});

module.exports = {
  testTimeout: 120_000,
  // Each worker has an API of its own, and PostgreSQL allows 100 connections unless told otherwise.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    project('utils', 'ios', { testMatch: ['<rootDir>/tests/utils/*.test.js'] }),
    project('phone', 'ios', phone),
    project('phone', 'android', phone),
    project('app', 'android', screens('*')),
    // Only a few primitives differ between the platforms, so the acceptance checks suffice here.
    project('app', 'ios', screens('acceptance')),
  ],
};
