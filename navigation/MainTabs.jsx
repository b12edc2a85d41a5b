import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../components/hooks/useLayout';
import { IconBar } from '../components/IconBar';
import { LibraryScreen } from '../screens/LibraryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TrashScreen } from '../screens/TrashScreen';
import { CAPSULE_HEIGHT, SPACING } from '../theme/metrics';

const Tabs = createBottomTabNavigator();
const TAB_ICONS = { Library: 'notebook', Trash: 'delete', Settings: 'cog' };
const TAB_LENGTH = 62;

function TabBar({ state, descriptors, navigation, insets, isVertical }) {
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
  const position = isVertical
    ? { top: 0, bottom: 0, right: insets.right + SPACING.md }
    : { left: 0, right: 0, bottom: insets.bottom + SPACING.md };
  return (
    <View style={[styles.tabBar, position, tabBarStyle]}>
      <IconBar
        role="tablist"
        slots={slots}
        selectedId={selectedName}
        slotLength={TAB_LENGTH}
        isVertical={isVertical}
      />
    </View>
  );
}

export function MainTabs() {
  const { isLandscapePhone } = useLayout();
  return (
    <Tabs.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} isVertical={isLandscapePhone} />}
      screenOptions={{ headerShown: false, sceneStyle: isLandscapePhone && styles.besideTabBar }}
    >
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Trash" component={TrashScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  besideTabBar: { paddingRight: CAPSULE_HEIGHT + SPACING.md },
});
