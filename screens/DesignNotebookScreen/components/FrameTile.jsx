import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SurfaceThumbnail } from '../../../components/SurfaceThumbnail';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../context/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

const OUTLINE_WIDTH = 2;
export const TILE_LABEL_HEIGHT = 24;

/** A frame's thumbnail above its name, in a cell of `width` × `height`. */
export function FrameTile({ frame, width, height, isActive, isStart, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isStart ? `${frame.name}, start frame` : frame.name}
      aria-selected={isActive}
      {...touchableProps}
      style={[styles.tile, { width, height }]}
    >
      <View style={[styles.outline, isActive && styles.activeOutline]}>
        <SurfaceThumbnail
          surface={frame}
          maxWidth={width - 12}
          maxHeight={height - TILE_LABEL_HEIGHT - 4 * OUTLINE_WIDTH}
        />
      </View>
      <View style={styles.label}>
        {isStart && <Icon name="flag" size={13} color="accentText" />}
        <AppText
          variant="caption"
          color={isActive ? 'text' : 'secondaryText'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.name}
        >
          {frame.name}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'flex-end' },
  outline: { borderWidth: OUTLINE_WIDTH, borderColor: 'transparent', borderRadius: 8 },
  activeOutline: { borderColor: colors.accent },
  label: {
    height: TILE_LABEL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 1,
  },
  name: { flexShrink: 1 },
}));
