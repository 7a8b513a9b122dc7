// Dates on screen use the phone's time zone; tests assume this one.
process.env.TZ = 'Europe/Berlin';

// Published as ES modules, Flow or JSX, so Babel has to transform them.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bacons',
  '@dr.pogodin',
  '@noble',
  '@notifee',
  '@reduxjs',
  'cborg',
  'd3-[^/]+',
  'immer',
  'internmap',
  'react-redux',
  'redux[^/]*',
  'reselect',
  'uuid',
  'yaml',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  transform: { '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  moduleNameMapper: { '^cborg$': '<rootDir>/node_modules/cborg/cborg.js' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/build/'],
  // Reading a global through Jest's sandbox is slow, and these are on hot paths.
  sandboxInjectedGlobals: ['BigInt', 'Math', 'Uint8Array'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/(bundles|reference)/'],
    },
    {
      ...sharedConfig,
      displayName: 'reference',
      testMatch: ['<rootDir>/test/reference/**/*.test.{js,jsx}'],
    },
    {
      displayName: 'bundles',
      testMatch: ['<rootDir>/test/bundles/*.test.js'],
      modulePathIgnorePatterns: sharedConfig.modulePathIgnorePatterns,
    },
  ],
};
