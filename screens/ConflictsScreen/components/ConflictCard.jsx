import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { VersionTile } from './VersionTile';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useRecord, useServices } from '../../../context/ServicesContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { getSurfaceId } from '../../../model/records/recordTypes';
import { MAX_READABLE_WIDTH, RADII, SPACING } from '../../../theme/metrics';
import { getConflictReason, getConflictTitle } from '../describeConflict';
import { useConflictActions } from '../hooks/useConflictActions';

export function ConflictCard({ conflict }) {
  const { record, versions } = conflict;
  const navigation = useNavigation();
  const styles = useStyles();
  const actions = useConflictActions(conflict);
  const notebookId = record.type === 'notebook' ? record.id : record.notebookId;
  const notebook = useRecord(useServices().library, notebookId);
  const surfaceId = getSurfaceId(record);

  function openNotebook() {
    const target = surfaceId ? { surfaceId, itemId: versions.at(-1)[0].id } : { surfaceId: record.id };
    navigation.navigate('Notebook', { notebookId, target });
  }

  return (
    <View style={styles.cell}>
      <View testID="conflict-card" style={styles.card}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="headline" numberOfLines={2}>
              {getConflictTitle(conflict)}
              {record.notebookId && notebook && ` in ${notebook.title}`}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {getConflictReason(conflict)}
            </AppText>
          </View>
          {notebook && !notebook.deletedAt && (
            <Button
              isCompact
              variant="text"
              label="Open"
              aria-label={`Open ${notebook.title}`}
              onPress={openNotebook}
            />
          )}
        </View>
        <View style={styles.versions}>
          {versions.map((_, index) => (
            <VersionTile
              key={index}
              conflict={conflict}
              versionIndex={index}
              onKeep={() => actions.keepVersion(index)}
            />
          ))}
        </View>
        {versions.length === 1 && (
          <ButtonRow>
            <Button isCompact variant="secondary" label="Delete" onPress={actions.deleteRecovered} />
            <Button isCompact label="Keep" onPress={actions.keepRecovered} />
          </ButtonRow>
        )}
        {versions.length > 1 && Boolean(surfaceId) && (
          <Button
            isCompact
            label={versions.length === 2 ? 'Keep both' : 'Keep all'}
            onPress={actions.keepAllVersions}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    width: '100%',
    maxWidth: MAX_READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  card: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: SPACING.xs },
  titles: { flex: 1, gap: 2 },
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
