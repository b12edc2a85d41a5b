import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SurfaceThumbnail } from './SurfaceThumbnail';
import { Touchable } from './Touchable';
import { createStylesHook } from '../context/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

const OUTLINE_WIDTH = 2;
export const TILE_LABEL_HEIGHT = 24;

/** The thumbnail of a frame or page above its `name`, in a cell of `width` × `height`. `children` lie over it. */
export function SurfaceTile({
  surface,
  name = surface.name,
  width,
  height,
  isActive,
  isStart,
  isOffscreen,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isStart ? `${name}, start frame` : name}
      aria-selected={isActive}
      {...touchableProps}
      style={[styles.tile, { width, height }]}
    >
      <View style={[styles.outline, isActive && styles.activeOutline]}>
        <SurfaceThumbnail
          surface={surface}
          isOffscreen={isOffscreen}
          maxWidth={width - 12}
          maxHeight={height - TILE_LABEL_HEIGHT - 4 * OUTLINE_WIDTH}
        />
        {children}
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
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { alignItems: 'center', alignSelf: 'center', justifyContent: 'flex-end' },
  outline: { borderWidth: OUTLINE_WIDTH, borderColor: 'transparent', borderRadius: 8, pointerEvents: 'none' },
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
