import { useMemo } from 'react';
import { View } from 'react-native';

import { useSheetListSize } from '../../components/hooks/useSheetListSize';
import { SvgDrawing } from '../../components/SvgDrawing';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { formatDecimal } from '../../model/math/display/formatQuantity';
import { getGraphCommands, getTraceCommands } from '../../model/math/graph/getGraphCommands';
import { RADII } from '../../theme/metrics';

const HEIGHT_FRACTION = 0.48;

/** Returns the size `{w, h}` of a graph as wide as the content of a sheet. */
export function useGraphSize(heightRatio) {
  const { width: w, maxHeight } = useSheetListSize(HEIGHT_FRACTION);
  const h = Math.round(Math.min(w * heightRatio, maxHeight));
  return useMemo(() => ({ w, h }), [w, h]);
}

/** Draws the `window` of `plot`, with a cursor at `tracedPoint` if there is one. */
export function GraphView({ plot, window = plot.window, size, tracedPoint }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const graphCommands = useMemo(
    () => getGraphCommands({ plot, window, size, colors, backgroundColor: colors.surfaceInset }),
    [plot, window, size, colors],
  );
  const traceCommands = tracedPoint ? getTraceCommands(tracedPoint, { window, size, colors }) : [];
  const [start, end] = [window.xMin, window.xMax].map((x) => formatDecimal(x, 3).text);

  return (
    <View
      accessible
      role="img"
      aria-label={`Graph for ${plot.symbol} from ${start} to ${end}`}
      style={styles.graph}
    >
      <SvgDrawing width={size.w} height={size.h} commands={[...graphCommands, ...traceCommands]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  graph: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceInset,
    pointerEvents: 'box-only',
  },
}));
