import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EntitlementRefresher } from './components/cloud/EntitlementRefresher';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayHost } from './components/OverlayHost';
import { BackgroundPdfViewers } from './components/pdf/BackgroundPdfViewers';
import { IncomingPdfHandler } from './components/pdf/IncomingPdfHandler';
import { StartupGate } from './components/StartupGate';
import { StorageNoticeHost } from './components/StorageNoticeHost';
import { AdaptersContext } from './context/AdaptersContext';
import { OverlaysProvider } from './context/OverlaysContext';
import { ThemeProvider } from './context/ThemeContext';
import { RecorderHost } from './editor/recording/RecorderHost';
import { NavigationRoot } from './navigation/NavigationRoot';
import { NotebookLinkHandler } from './navigation/NotebookLinkHandler';
import { RootStack } from './navigation/RootStack';

/** `adapters` is described in `platform/index.js`. `children` render inside every provider. */
export function App({ adapters, children }) {
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <StatusBar style="auto" />
              <StartupGate>
                <ErrorBoundary>
                  <OverlaysProvider>
                    <NavigationRoot>
                      <OverlayHost>
                        <RecorderHost>
                          <StorageNoticeHost>
                            <RootStack />
                          </StorageNoticeHost>
                        </RecorderHost>
                        <EntitlementRefresher />
                        <BackgroundPdfViewers />
                        <IncomingPdfHandler />
                        <NotebookLinkHandler />
                        {children}
                      </OverlayHost>
                    </NavigationRoot>
                  </OverlaysProvider>
                </ErrorBoundary>
              </StartupGate>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
