// React's development build captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 15;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Jest has no native views to find.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Jest has no layout pass, so lists get fixed measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// Every worklet that a rendered component passes to one of these hooks is checked.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  const { assertCallsOnlyWorklets } = require('./worklets');
  const checkedHooks = ['useAnimatedStyle', 'useAnimatedProps', 'useAnimatedReaction', 'useDerivedValue'].map(
    (name) => [
      name,
      (...hookArguments) => {
        hookArguments.forEach((hookArgument) => assertCallsOnlyWorklets(hookArgument));
        return reanimated[name](...hookArguments);
      },
    ],
  );
  return { __esModule: true, ...reanimated, ...Object.fromEntries(checkedHooks) };
});
