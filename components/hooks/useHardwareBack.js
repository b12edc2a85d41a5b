import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Sends Android's back button to `onBack` while `isEnabled`. The most recently enabled handler wins, unless
 * it belongs to a screen that another screen covers.
 */
export function useHardwareBack(onBack, isEnabled = true) {
  // Undefined in a sheet or dialog, which belongs to no screen.
  const navigation = use(NavigationContext);
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation && !navigation.isFocused()) return false;
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, navigation]);
}
