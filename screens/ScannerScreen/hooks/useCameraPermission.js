import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../../../context/AdaptersContext';

/** Asks for the camera and returns whether it is granted, or null until the user has answered. */
export function useCameraPermission() {
  const { camera } = useAdapters();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    camera.requestPermission().then(setIsGranted);
  }, [camera]);

  // The user may grant it in the system settings and come back.
  useEffect(() => {
    if (isGranted !== false) return undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') camera.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [camera, isGranted]);

  return isGranted;
}
