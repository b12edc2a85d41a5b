import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { MainTabs } from './MainTabs';
import { NotebookRoute } from './NotebookRoute';
import { BackupsScreen } from '../screens/BackupsScreen';
import { ConflictsScreen } from '../screens/ConflictsScreen';
import { FlowMapScreen } from '../screens/FlowMapScreen';
import { PlayScreen } from '../screens/PlayScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ScannerScreen } from '../screens/ScannerScreen';
import { SyncScreen } from '../screens/SyncScreen';
import { TestResultsScreen } from '../screens/TestResultsScreen';

const Stack = createNativeStackNavigator();

/** iOS's swipe-back would capture a stroke that starts near the left edge. */
const EDITOR_OPTIONS = { gestureEnabled: false };

// No screen is presented as a native modal: that would cover the app's sheets, dialogs and toasts.
export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Notebook" component={NotebookRoute} options={EDITOR_OPTIONS} />
      <Stack.Screen name="FlowMap" component={FlowMapScreen} options={EDITOR_OPTIONS} />
      <Stack.Screen name="TestResults" component={TestResultsScreen} />
      <Stack.Screen name="Play" component={PlayScreen} options={{ ...EDITOR_OPTIONS, animation: 'fade' }} />
      <Stack.Screen
        name="Scanner"
        component={ScannerScreen}
        options={{ ...EDITOR_OPTIONS, animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Conflicts" component={ConflictsScreen} />
      <Stack.Screen name="Backups" component={BackupsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
