import { StyleSheet } from 'react-native';

import { GraphView, useGraphSize } from './GraphView';
import { SignTable } from './SignTable';
import { StudyRow } from './StudyRow';
import { TypesetFormula } from './TypesetFormula';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';

/** The `study` of a formula `block`, under its `plot`. */
export function StudySheet({ block, study, plot, onOpenGraph }) {
  const graphSize = useGraphSize(0.57);
  return (
    <Sheet title="Function study">
      <TypesetFormula source={block.latex} />
      <Touchable aria-label="Open the graph" onPress={onOpenGraph}>
        <GraphView plot={plot} size={graphSize} />
      </Touchable>
      <ListGroup>
        {study.rows.map((row) => (
          <StudyRow key={row.id} row={row} />
        ))}
      </ListGroup>
      {study.signTable && <SignTable table={study.signTable} symbol={plot.symbol} />}
      <AppText variant="caption" color="secondaryText" style={styles.footer}>
        Worked out on this device
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { textAlign: 'center' } });
