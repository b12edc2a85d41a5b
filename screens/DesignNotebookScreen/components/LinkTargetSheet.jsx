import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { SurfaceTile, TILE_LABEL_HEIGHT } from '../../../components/SurfaceTile';
import { Touchable } from '../../../components/Touchable';
import { useRecords } from '../../../context/ServicesContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { SPACING } from '../../../theme/metrics';

export const NEW_FRAME = 'new-frame';
const TILE_SIZE = { width: 83, height: 168 };

/** Closes with the id of the chosen frame, or `NEW_FRAME`. `sourceFrame` is not offered. */
export function LinkTargetSheet({ session, sourceFrame, onClose }) {
  const styles = useStyles();
  const frames = useRecords(session, 'frame').filter((frame) => frame.id !== sourceFrame.id);
  return (
    <Sheet title="Link to" subtitle="Which frame does a tap here open?">
      <View style={styles.grid}>
        <Touchable onPress={() => onClose(NEW_FRAME)} style={styles.newTile}>
          <View style={styles.newFrame}>
            <Icon name="plus" size={26} color="linkText" />
          </View>
          <AppText
            variant="caption"
            color="linkText"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.newLabel}
          >
            New frame
          </AppText>
        </Touchable>
        {frames.map((frame) => (
          <SurfaceTile key={frame.id} {...TILE_SIZE} surface={frame} onPress={() => onClose(frame.id)} />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  newTile: { ...TILE_SIZE, alignItems: 'center', justifyContent: 'flex-end' },
  newFrame: {
    width: 64,
    height: 138,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.link,
    borderRadius: SPACING.sm,
    backgroundColor: colors.studyTint,
  },
  newLabel: { lineHeight: TILE_LABEL_HEIGHT },
}));
