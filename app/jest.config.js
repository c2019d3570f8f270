// Every test runs once as iOS and once as Android, against a real server of its own.
const UNTRANSPILED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'immer',
  'flatqueue',
  'react-redux',
  '@reduxjs',
];

const project = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.js'],
    testEnvironment: '<rootDir>/test/support/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/device.js'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.[jt]sx?$': [babelJest, { ...babelOptions, plugins: ['dynamic-import-node'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED.join('|')})/)`,
      '/@react-native/babel-preset/',
    ],
    // Jest has no XMLHttpRequest or WebSocket of a phone, so Node's are used.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 180_000,
  maxWorkers: '100%',
};
