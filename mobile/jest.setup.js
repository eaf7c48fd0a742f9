jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout. These sizes give every FlashList a viewport of 12 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 720 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

// The preset reports version 1000.0.0, which makes Modalize call APIs that React Native has removed.
require('react-native').Platform.constants.reactNativeVersion = { major: 0, minor: 86, patch: 3 };

afterEach(() => {
  jest.clearAllTimers();
});
