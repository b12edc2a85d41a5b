import { useMemo } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../components/hooks/useLayout';
import { SvgDrawing } from '../../components/SvgDrawing';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { formatDecimal } from '../../model/math/display/formatQuantity';
import { getGraphCommands, getTraceCommands } from '../../model/math/graph/getGraphCommands';
import { MAX_SHEET_WIDTH, RADII, SPACING } from '../../theme/metrics';

const MAX_WINDOW_HEIGHT_SHARE = 0.48;

/** Returns the size `{w, h}` of a graph as wide as the content of a sheet. */
export function useGraphSize(heightRatio) {
  const { width, height } = useLayout();
  const w = Math.min(width, MAX_SHEET_WIDTH) - 2 * SPACING.xl;
  const h = Math.round(Math.min(w * heightRatio, height * MAX_WINDOW_HEIGHT_SHARE));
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
