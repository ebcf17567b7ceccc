import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

export const JEST_TEST_PATTERNS = [
  'tests/acceptance/*.test.js',
  'tests/flows/**/*.test.js',
  'mobile/adapters/**/*.test.js',
];

// Prefixes of the packages that ship JSX, Flow or only ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'uuid',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'flatqueue',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const [transformer, options] = require(`${preset}/jest-preset`).transform['\\.[jt]sx?$'];
  return {
    preset,
    displayName: platform,
    testMatch: JEST_TEST_PATTERNS.map((pattern) => `<rootDir>/${pattern}`),
    transform: { '\\.[jt]sx?$': [transformer, { ...options, presets: ['babel-preset-expo'] }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // The presets resolve axios to its browser build, which cannot reach a server from Node.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.js'],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
