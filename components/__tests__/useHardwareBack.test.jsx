import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useHardwareBack } from '../hooks/useHardwareBack';

/** Presses Android's back button over a component that has the screen's `navigation`. */
function pressBack(navigation) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  const NavigationProvider = ({ children }) => (
    <NavigationContext value={navigation}>{children}</NavigationContext>
  );
  renderHook(() => useHardwareBack(onBack), { wrapper: NavigationProvider });
  const isHandled = addEventListener.mock.lastCall[1]();
  return { isHandled, callCount: onBack.mock.calls.length };
}

afterEach(() => jest.restoreAllMocks());

test('the focused screen handles the back button', () => {
  expect(pressBack({ isFocused: () => true })).toEqual({ isHandled: true, callCount: 1 });
});

test('a covered screen passes the back button on', () => {
  expect(pressBack({ isFocused: () => false })).toEqual({ isHandled: false, callCount: 0 });
});

test('an overlay outside the screens handles the back button', () => {
  expect(pressBack(undefined)).toEqual({ isHandled: true, callCount: 1 });
});
