// The phone's zone differs from every fair's, so a time formatted in the wrong zone fails a test.
process.env.TZ = 'Asia/Tokyo';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'immer',
  '@reduxjs/toolkit',
  'react-redux',
  '@shopify/flash-list',
];

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
