/* global expect */
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
// The test renderer has no native node handles, and the sheet's scroll view requires one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
// The factory defers the setup to the first import, so that tests of plain functions skip it.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.setUpTests();
  // @gorhom/bottom-sheet triggers a Reanimated warning about dependency arrays on every render.
  reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });
  return reanimated;
});

const { removeNonHermesApis } = require('./dev/testing/removeNonHermesApis');
const { TEST_TIME } = require('./dev/testing/testTime');

removeNonHermesApis();

// A lazily imported helper would load Testing Library inside a test, where hooks are forbidden.
if (expect.getState().testPath.endsWith('.tsx')) require('@testing-library/react-native');

beforeEach(() => jest.useFakeTimers({ now: TEST_TIME }));

// React's development build captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
