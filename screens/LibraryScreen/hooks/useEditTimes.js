import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../../context/ServicesContext';

const subscribeToNothing = () => () => {};

/** Returns the edit times, subscribed only while the screen is in front, so drawing does not render it. */
export function useEditTimes() {
  const { editTimes } = useServices();
  return useSyncExternalStore(useIsFocused() ? editTimes.subscribe : subscribeToNothing, editTimes.getState);
}
