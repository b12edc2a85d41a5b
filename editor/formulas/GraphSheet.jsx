import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { GraphView, useGraphSize } from './GraphView';
import { TypesetFormula } from './TypesetFormula';
import { useGraphNavigation } from './useGraphNavigation';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { formatDecimal, formatEquality } from '../../model/math/display/formatQuantity';
import { getValueSymbol } from '../../model/math/display/notation';
import { isClose } from '../../model/math/floats';
import { SPACING } from '../../theme/metrics';

const ZOOM_STEP = 2;
const READOUT_DIGIT_COUNT = 5;
const MARKER_NAMES = {
  root: 'Root',
  max: 'Local maximum',
  min: 'Local minimum',
  hole: 'Hole: no value here',
};

function formatCoordinate(symbol, value) {
  const isExact = isClose(value, Number(value.toPrecision(READOUT_DIGIT_COUNT)));
  return formatEquality(symbol, { ...formatDecimal(value, READOUT_DIGIT_COUNT), isExact }).text;
}

function TraceReadout({ point, symbol }) {
  if (!point) {
    return (
      <AppText variant="caption" color="secondaryText" style={styles.readout}>
        Drag the curve to trace it, or the grid to move around.
      </AppText>
    );
  }
  const hasValue = Number.isFinite(point.y);
  return (
    <View accessible aria-live="polite" testID="trace-readout" style={styles.readout}>
      <AppText variant="caption" color="secondaryText">
        {hasValue ? (MARKER_NAMES[point.kind] ?? 'On the curve') : 'No value here'}
      </AppText>
      <AppText variant="label" style={styles.coordinates}>
        {formatCoordinate(symbol, point.x)}
        {hasValue && `, ${formatCoordinate(getValueSymbol(symbol), point.y)}`}
      </AppText>
    </View>
  );
}

/** The graph of a formula `block`, to pan, zoom and trace, with the switch that shows it on the page. */
export function GraphSheet({ block, plot, onChangeShowsGraph }) {
  const size = useGraphSize(1);
  const { window, tracedPoint, gesture, zoomGraph, resetGraph } = useGraphNavigation(plot, size);
  const [showsGraph, setShowsGraph] = useState(block.showsGraph);

  function changeShowsGraph(value) {
    setShowsGraph(value);
    onChangeShowsGraph(value);
  }

  return (
    <Sheet title="Graph" isContentDraggable={false}>
      <TypesetFormula source={block.latex} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <GraphView plot={plot} window={window} size={size} tracedPoint={tracedPoint} />
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <TraceReadout point={tracedPoint} symbol={plot.symbol} />
        <IconButton
          icon="minus"
          label="Zoom out"
          background="surfaceInset"
          onPress={() => zoomGraph(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="plus"
          label="Zoom in"
          background="surfaceInset"
          onPress={() => zoomGraph(ZOOM_STEP)}
        />
        <IconButton
          icon="fit-to-screen-outline"
          label="Reset view"
          background="surfaceInset"
          disabled={window === plot.window && !tracedPoint}
          onPress={resetGraph}
        />
      </View>
      <ListGroup>
        <SwitchRow
          icon="chart-bell-curve-cumulative"
          title="Show on the page"
          value={showsGraph}
          onChange={changeShowsGraph}
        />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  readout: { flex: 1 },
  coordinates: { fontVariant: ['tabular-nums'] },
});
