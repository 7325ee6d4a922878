const { transform } = require('jest-expo/jest-preset');

const SOURCE_FILES = '\\.[jt]sx?$';

function project(platform, folder, options) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: `${folder} on ${platform}`,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...transform, [SOURCE_FILES]: ['babel-jest', { caller }] },
    testMatch: [`<rootDir>/tests/${folder}/*.test.js?(x)`],
    ...options,
  };
}

module.exports = {
  projects: [project('ios', 'phone'), project('android', 'phone')],
};
