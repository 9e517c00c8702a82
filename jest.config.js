const {availableParallelism} = require('node:os');

const nodeBabelOptions = require('./scripts/nodeBabelOptions');

const REACT_NATIVE_TESTS =
  '<rootDir>/__tests__/(components|hooks|screens|services)/';
const END_TO_END_TESTS = '<rootDir>/__tests__/e2e/';
const TEST_FILES = ['<rootDir>/__tests__/**/*.test.js'];

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
  'toastify-react-native',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {'\\.js$': ['babel-jest', nodeBabelOptions]},
};

module.exports = {
  // Jest's default, one less than the core count, would run serially on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: TEST_FILES,
      testPathIgnorePatterns: [REACT_NATIVE_TESTS, END_TO_END_TESTS],
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: [`${REACT_NATIVE_TESTS}**/*.test.js`],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpReactNative.js'],
      moduleNameMapper: {
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      ],
    },
    {
      ...nodeProject,
      displayName: 'e2e',
      globalSetup: `${END_TO_END_TESTS}support/globalSetup.js`,
      globalTeardown: `${END_TO_END_TESTS}support/globalTeardown.js`,
      testMatch: [`${END_TO_END_TESTS}**/*.test.js`],
    },
  ],
};
