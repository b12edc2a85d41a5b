import { StyleSheet } from 'react-native';

import { PendingGroup } from './components/PendingGroup';
import { StatusCard } from './components/StatusCard';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useNow } from '../../components/hooks/useNow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { StackScrollView } from '../../components/StackScrollView';
import { describeConflictCount } from '../../components/sync/describeSyncStatus';
import { useSyncActions } from '../../components/sync/useSyncActions';
import { useSyncState } from '../../components/sync/useSyncState';
import { useOverlays } from '../../context/OverlaysContext';
import { SPACING } from '../../theme/metrics';
import { formatRelativeDate } from '../../utils/formatting';

export function SyncScreen({ navigation }) {
  const state = useSyncState();
  const { syncEnabled, syncLocation, lastSyncAt, conflictCount } = state;
  const { chooseLocation } = useSyncActions();
  const { showOverlay } = useOverlays();
  const now = useNow();

  async function changeLocation() {
    const isConfirmed = await showOverlay(ConfirmDialog, {
      title: 'Change the sync folder?',
      message:
        'Your notebooks are copied to the new folder, and the old one is left as it is. Choose the new folder on your other devices too.',
      confirmLabel: 'Choose folder',
    });
    if (isConfirmed) await chooseLocation();
  }

  return (
    <Screen>
      <StackHeader title="Sync" />
      <StackScrollView>
        <StatusCard status={state.status} progress={state.progress} />
        {conflictCount > 0 && (
          <Banner
            icon="call-split"
            color="accentText"
            title={describeConflictCount(conflictCount)}
            message="Every version is kept."
            action={{ label: 'Review', onPress: () => navigation.navigate('Conflicts') }}
          />
        )}
        {syncEnabled && <PendingGroup state={state} />}
        {syncLocation && (
          <ListGroup title="Your drive">
            <ListRow
              icon="clock-outline"
              title="Last sync"
              value={lastSyncAt ? formatRelativeDate(lastSyncAt, now) : 'Not yet'}
            />
            <ListRow icon="folder-outline" title="Folder" detail={syncLocation.name}>
              <Button
                isCompact
                variant="secondary"
                label="Change"
                aria-label="Change folder"
                onPress={changeLocation}
              />
            </ListRow>
          </ListGroup>
        )}
        <AppText variant="caption" color="secondaryText" style={styles.footnote}>
          Sync needs no account and never passes through our server. Turning it off keeps all your notebooks.
        </AppText>
      </StackScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: SPACING.xs },
});
