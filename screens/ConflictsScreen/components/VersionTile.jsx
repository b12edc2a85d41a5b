import { View } from 'react-native';

import { ItemsPreview } from './ItemsPreview';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useNow } from '../../../components/hooks/useNow';
import { SurfaceThumbnail } from '../../../components/SurfaceThumbnail';
import { useServices } from '../../../context/ServicesContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { CONFLICT_LABEL } from '../../../model/records/conflictLabel';
import { getSurfaceId } from '../../../model/records/recordTypes';
import { RADII, SPACING } from '../../../theme/metrics';
import { formatRelativeDate } from '../../../utils/formatting';
import { describeVersion } from '../describeConflict';

/** One version of `conflict`. It has a button that calls `onKeep` if there are others to choose from. */
export function VersionTile({ conflict, versionIndex, onKeep }) {
  const styles = useStyles();
  const now = useNow();
  const { name, details } = describeVersion(conflict, versionIndex, useServices().library);
  const records = conflict.versions[versionIndex];
  const [record] = records;
  const isOnlyVersion = conflict.versions.length === 1;
  const rank = versionIndex === 0 ? 'Latest' : 'Earlier';

  return (
    <View style={styles.tile}>
      <View>
        <AppText variant="caption" color={record.conflict ? 'accentText' : 'text'}>
          {[isOnlyVersion ? 'Recovered' : rank, record.conflict && !name && CONFLICT_LABEL]
            .filter(Boolean)
            .join(' ')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatRelativeDate(record.updatedAt, now)}
        </AppText>
      </View>
      <View style={styles.content}>
        {Boolean(getSurfaceId(record)) && <ItemsPreview items={records} />}
        {isOnlyVersion && ['frame', 'page'].includes(record.type) && (
          <View style={styles.surfacePreview}>
            <SurfaceThumbnail surface={record} maxWidth={200} maxHeight={140} />
          </View>
        )}
        {Boolean(name) && <AppText variant="headline">{name}</AppText>}
        {Boolean(details) && (
          <AppText variant="caption" numberOfLines={8}>
            {details}
          </AppText>
        )}
      </View>
      {!isOnlyVersion && (
        <Button
          isCompact
          variant="secondary"
          label="Keep this"
          aria-label={`Keep this ${rank.toLowerCase()} version`}
          onPress={onKeep}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  content: { flexGrow: 1, gap: SPACING.sm },
  surfacePreview: {
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: SPACING.sm,
    backgroundColor: colors.editorBackground,
  },
}));
