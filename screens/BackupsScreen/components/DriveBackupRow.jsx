import prettyBytes from 'pretty-bytes';
import { StyleSheet, View } from 'react-native';

import { formatBackupDate } from '../../../components/backup/formatBackupDate';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../theme/metrics';

function describeBackup({ size, volumeCount, isComplete }) {
  if (!isComplete) return `${prettyBytes(size)} · Incomplete, or still arriving`;
  return volumeCount > 1 ? `${prettyBytes(size)} · ${volumeCount} parts` : prettyBytes(size);
}

export function DriveBackupRow({ backup, onRestore, onDelete }) {
  const dateText = formatBackupDate(backup.createdAt);
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          aria-label={`Restore the backup of ${dateText}, ${describeBackup(backup)}`}
          leading={
            backup.isComplete ? (
              <Icon name="folder-zip-outline" />
            ) : (
              <Icon name="alert-circle-outline" color="danger" />
            )
          }
          title={dateText}
          detail={describeBackup(backup)}
          onPress={() => onRestore(backup)}
        />
      </View>
      <IconButton
        icon="trash-can-outline"
        size={22}
        color="secondaryText"
        label={`Delete the backup of ${dateText}`}
        onPress={() => onDelete(backup)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  summary: { flex: 1 },
});
