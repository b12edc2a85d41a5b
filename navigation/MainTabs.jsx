import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { IconBar } from '../components/IconBar';
import { LibraryScreen } from '../screens/LibraryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TrashScreen } from '../screens/TrashScreen';
import { SPACING } from '../theme/metrics';

const Tabs = createBottomTabNavigator();
const TAB_ICONS = { Library: 'notebook', Trash: 'delete', Settings: 'cog' };
const TAB_WIDTH = 62;

function renderTabBar({ state, descriptors, navigation, insets }) {
  const { key: selectedKey, name: selectedName } = state.routes[state.index];
  const { tabBarStyle } = descriptors[selectedKey].options;
  const slots = state.routes.map(({ key, name }) => ({
    id: name,
    label: name,
    icon: name === selectedName ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`,
    onPress() {
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      navigation.navigate(name);
    },
  }));
  return (
    <View style={[styles.tabBar, { bottom: insets.bottom + SPACING.md }, tabBarStyle]}>
      <IconBar role="tablist" slots={slots} selectedId={selectedName} slotWidth={TAB_WIDTH} />
    </View>
  );
}

export function MainTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Trash" component={TrashScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
});
