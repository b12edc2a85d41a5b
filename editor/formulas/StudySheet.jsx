import { StyleSheet } from 'react-native';

import { GraphView, useGraphSize } from './GraphView';
import { SignTable } from './SignTable';
import { TypesetFormula } from './TypesetFormula';
import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { ExplainedRows } from '../ask/ExplainedRows';

/** The `study` of a formula `block`, under its `plot`. */
export function StudySheet({ block, study, plot, onOpenGraph, onExplain }) {
  const graphSize = useGraphSize(0.57);
  return (
    <Sheet title="Function study">
      <TypesetFormula source={block.latex} />
      <Touchable aria-label="Open the graph" onPress={onOpenGraph}>
        <GraphView plot={plot} size={graphSize} />
      </Touchable>
      <ExplainedRows block={block} study={study} onExplain={onExplain} />
      {study.signTable && <SignTable table={study.signTable} symbol={plot.symbol} />}
      <AppText variant="caption" color="secondaryText" style={styles.footer}>
        Worked out on this device
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { textAlign: 'center' } });
