import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { OpenErrorState } from './OpenErrorState';
import { Screen } from './Screen';
import { useAdapters } from '../context/AdaptersContext';
import { ServicesContext } from '../context/ServicesContext';
import { openServices } from '../services/openServices';
import { INTERFACE_FONT_ASSETS } from '../theme/fontAssets';

preventAutoHideAsync();

// Android remounts the root component when it recreates the activity. Storage must still have one writer.
// For the same reason a retry reloads the app: services that opened before the failure are still running.
const openingsByAdapters = new WeakMap();

async function openServicesOnce(adapters) {
  if (!openingsByAdapters.has(adapters)) openingsByAdapters.set(adapters, openServices(adapters));
  try {
    return { services: await openingsByAdapters.get(adapters) };
  } catch (error) {
    console.warn('openServices failed', error);
    return { error };
  }
}

/** Keeps the splash screen up until fonts and services are ready, then provides the services. */
export function StartupGate({ children }) {
  const adapters = useAdapters();
  const [areFontsLoaded, fontError] = useFonts(INTERFACE_FONT_ASSETS);
  const [result, setResult] = useState(null);
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    openServicesOnce(adapters).then(setResult);
  }, [adapters]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return <Screen />;
  if (result.error) {
    return (
      <Screen>
        <OpenErrorState error={result.error} subject="your library" onRetry={reloadAppAsync} />
      </Screen>
    );
  }
  return <ServicesContext value={result.services}>{children}</ServicesContext>;
}
