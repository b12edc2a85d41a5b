import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboutGroup } from './components/AboutGroup';
import { AccountGroup } from './components/AccountGroup';
import { BackUpRow } from './components/BackUpRow';
import { DriveBackupsRow } from './components/DriveBackupsRow';
import { ExportLibraryRow } from './components/ExportLibraryRow';
import { PlanCard } from './components/PlanCard';
import { RestoreRow } from './components/RestoreRow';
import { StorageRow } from './components/StorageRow';
import { SyncDetailsRow } from './components/SyncDetailsRow';
import { SyncSwitchRow } from './components/SyncSwitchRow';
import { SystemSearchRow } from './components/SystemSearchRow';
import { LargeHeader } from '../../components/LargeHeader';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetting } from '../../context/ServicesContext';
import { CAPSULE_CLEARANCE, MAX_READABLE_WIDTH, SPACING } from '../../theme/metrics';

export function SettingsScreen() {
  const [drawWithFinger, setDrawWithFinger] = useSetting('drawWithFinger');
  const [syncLocation] = useSetting('syncLocation');
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + CAPSULE_CLEARANCE }]}
      >
        <LargeHeader title="Settings" />
        <View style={styles.groups}>
          <PlanCard />
          <ListGroup title="Your notebooks">
            <SyncSwitchRow />
            {syncLocation && <SyncDetailsRow />}
            <BackUpRow />
            <RestoreRow />
            <DriveBackupsRow />
            <ExportLibraryRow />
          </ListGroup>
          <ListGroup title="This device">
            <SystemSearchRow />
            <SwitchRow
              icon="gesture-tap"
              title="Draw with finger"
              value={drawWithFinger}
              onChange={setDrawWithFinger}
            />
            <ListRow icon="theme-light-dark" title="Appearance" value="Automatic" />
            <StorageRow />
          </ListGroup>
          <AccountGroup />
          <AboutGroup />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_READABLE_WIDTH, alignSelf: 'center' },
  groups: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
