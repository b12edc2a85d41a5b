import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useSheetListSize } from '../../components/hooks/useSheetListSize';
import { Icon } from '../../components/Icon';
import { SheetList } from '../../components/SheetList';
import { GRID_TILE_SIZES } from '../../components/SurfaceGrid';
import { SurfaceTile, TILE_LABEL_HEIGHT } from '../../components/SurfaceTile';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../context/ThemeContext';
import { SPACING } from '../../theme/metrics';

const TILE_SIZE = GRID_TILE_SIZES.frame;
/** On a small phone this cuts the third row, which shows that the grid scrolls. */
const HEIGHT_FRACTION = 0.56;

function ActionTile({ label, icon, isActive, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} aria-selected={isActive} onPress={onPress} style={styles.tile}>
      <View style={[styles.outline, isActive && styles.activeOutline]}>
        <Icon name={icon} size={26} color="linkText" />
      </View>
      <AppText
        variant="caption"
        color="linkText"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function renderChoice({ item: { frame, ...tileProps } }) {
  return frame ? (
    <SurfaceTile {...TILE_SIZE} {...tileProps} surface={frame} />
  ) : (
    <ActionTile {...tileProps} />
  );
}

/**
 * A virtualized grid for a sheet. Each of `choices` is `{onPress, isActive?}` with either a `frame` or a
 * `label` and `icon`. It has room for `reservedCount` tiles, so that filtering does not resize the sheet.
 */
export function FrameChoiceGrid({ choices, reservedCount = choices.length }) {
  const columnCount = Math.floor(useSheetListSize(HEIGHT_FRACTION).width / TILE_SIZE.width);
  return (
    <SheetList
      data={choices}
      numColumns={columnCount}
      heightFraction={HEIGHT_FRACTION}
      contentHeight={Math.ceil(reservedCount / columnCount) * TILE_SIZE.height}
      keyExtractor={({ frame, label }) => frame?.id ?? label}
      getItemType={({ frame }) => (frame ? 'frame' : 'action')}
      renderItem={renderChoice}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { ...TILE_SIZE, alignItems: 'center', alignSelf: 'center', justifyContent: 'flex-end' },
  outline: {
    width: 66,
    height: 139,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.link,
    borderRadius: SPACING.sm,
    backgroundColor: colors.studyTint,
  },
  activeOutline: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.accent },
  label: { lineHeight: TILE_LABEL_HEIGHT },
}));
