import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MissClusterRow } from './MissClusterRow';
import { AppText } from '../../../components/AppText';
import { IconCaption } from '../../../components/IconCaption';
import { SurfaceThumbnail } from '../../../components/SurfaceThumbnail';
import { SvgDrawing } from '../../../components/SvgDrawing';
import { Touchable } from '../../../components/Touchable';
import { useOverlays } from '../../../context/OverlaysContext';
import { useRecords } from '../../../context/ServicesContext';
import { createStylesHook, useTheme } from '../../../context/ThemeContext';
import { promptNewLink } from '../../../editor/prototype/linkPrompts';
import { getHotspotAreaCommands } from '../../../model/items/hotspot';
import { filterFrameHotspots, getTargetName } from '../../../model/prototype/hotspots';
import { findCoveringHotspot, findMissClusters } from '../../../model/usability/missClusters';
import { formatFrameName } from '../../../model/usability/resultText';
import { getClusterCommands, getTapMarkCommands } from '../../../model/usability/tapMarks';
import { RADII, SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatting';

const PICTURE_HEIGHT = 380;
const MAX_CLUSTER_COUNT = 5;

/** A frame under draw `commands` in frame coordinates. A deleted frame shows as an empty outline. */
function MarkedFrame({ frame, commands }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const scale = PICTURE_HEIGHT / frame.height;
  const size = { width: frame.width * scale, height: PICTURE_HEIGHT };
  const marks = (
    <View testID="tap-marks" style={[StyleSheet.absoluteFill, styles.inert]}>
      <SvgDrawing {...size} commands={[{ kind: 'group', commands, matrix: [scale, 0, 0, scale, 0, 0] }]} />
    </View>
  );

  function openFrame() {
    navigation.popTo('Notebook', { notebookId: frame.notebookId, target: { surfaceId: frame.id } });
  }

  if (frame.isDeleted) return <View style={[size, styles.deletedFrame]}>{marks}</View>;
  return (
    <Touchable aria-label={`Edit ${frame.name}`} onPress={openFrame} style={size}>
      <SurfaceThumbnail
        surface={frame}
        maxWidth={size.width}
        maxHeight={size.height}
        borderRadius={RADII.field}
      />
      {marks}
    </Touchable>
  );
}

/** One frame with its links, `hits` and `misses` drawn over it, and a row for each cluster of misses. */
export function FrameTapsCard({ session, frame, hits, misses }) {
  const overlays = useOverlays();
  const { colors } = useTheme();
  const styles = useStyles();
  const hotspots = filterFrameHotspots(useRecords(session, 'hotspot'), frame.id);
  const clusters = frame.isDeleted ? [] : findMissClusters(misses, frame).slice(0, MAX_CLUSTER_COUNT);
  const commands = [
    ...hotspots.flatMap(({ bounds }) => getHotspotAreaCommands(bounds, colors)),
    ...getTapMarkCommands({ hits, misses }, colors),
    ...getClusterCommands(clusters, frame, colors),
  ];

  function renderCluster({ missCount, bounds }, index) {
    const hotspot = findCoveringHotspot(hotspots, misses, bounds);
    return (
      <MissClusterRow
        key={index}
        clusterNumber={index + 1}
        missCount={missCount}
        targetName={hotspot && getTargetName(hotspot, session.getRecord)}
        onAddLink={() => promptNewLink({ session, overlays }, frame, bounds)}
      />
    );
  }

  return (
    <View style={[styles.card, { width: (frame.width * PICTURE_HEIGHT) / frame.height + 2 * SPACING.md }]}>
      <View>
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {formatFrameName(frame)}
        </AppText>
        <View style={styles.counts}>
          <IconCaption icon="record-circle" iconColor="success" text={formatCount(hits.length, 'hit')} />
          <IconCaption
            icon="close-thick"
            iconColor="danger"
            text={formatCount(misses.length, 'miss', 'misses')}
          />
        </View>
      </View>
      <MarkedFrame frame={frame} commands={commands} />
      {clusters.map(renderCluster)}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.surface },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  deletedFrame: { borderRadius: RADII.field, backgroundColor: colors.control },
  inert: { pointerEvents: 'none' },
}));
