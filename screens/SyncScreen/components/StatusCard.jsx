import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { useSyncActions } from '../../../components/sync/useSyncActions';
import { createStylesHook } from '../../../context/ThemeContext';
import { RADII, SPACING } from '../../../theme/metrics';

/** What sync is doing or what went wrong, and the button that helps. */
export function StatusCard({ status, progress }) {
  const styles = useStyles();
  const { enableSync, chooseLocation, syncNow } = useSyncActions();
  const [isRequested, setIsRequested] = useState(false);
  const isSyncing = status.name === 'syncing';
  const defaultIconColor = status.name === 'current' ? 'success' : 'text';

  async function requestSync() {
    setIsRequested(true);
    await syncNow();
    setIsRequested(false);
  }

  const buttons = {
    enable: { label: 'Turn on sync', onPress: enableSync },
    choose: { icon: 'folder-outline', label: 'Choose folder again', onPress: chooseLocation },
    retry: { icon: 'refresh', label: 'Try again', onPress: requestSync },
    sync: { icon: 'sync', label: 'Sync now', onPress: requestSync },
  };

  return (
    <View style={styles.card}>
      <View style={styles.iconTile}>
        <Icon name={status.icon} size={36} color={status.color ?? defaultIconColor} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" aria-live="polite" variant="title" style={styles.centered}>
          {status.title}
        </AppText>
        <AppText color="secondaryText" style={styles.centered}>
          {status.message}
        </AppText>
      </View>
      {isSyncing && (
        <ProgressBar
          label="Sync progress"
          fraction={progress ? progress.completedCount / progress.totalCount : 0}
        />
      )}
      <Button {...buttons[status.action]} isBusy={isSyncing || isRequested} style={styles.button} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  iconTile: { padding: SPACING.lg, borderRadius: RADII.pill, backgroundColor: colors.background },
  text: { maxWidth: 420, gap: SPACING.xs },
  centered: { textAlign: 'center' },
  button: { width: '100%', maxWidth: 320 },
}));
