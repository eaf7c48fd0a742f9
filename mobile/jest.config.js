/** Packages that are published as untranspiled ES modules or Flow. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@notifee',
  '@?firebase',
  '@reduxjs',
  '@shopify/flash-list',
  'react-redux',
  'immer',
  'lucide-react-native',
  'pretendard',
  'd3-',
  'p-timeout',
  'react-error-boundary',
];

module.exports = {
  // The first render in a file loads most of React Native.
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./jest.setup.js'],
    fakeTimers: { enableGlobally: true },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
