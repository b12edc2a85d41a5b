import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SearchHitRow } from './SearchHitRow';
import { useLayout } from '../../../components/hooks/useLayout';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { NotebookCover } from '../../../components/NotebookCover';
import { listHits } from '../../../model/search/listHits';
import { RADII, SPACING } from '../../../theme/metrics';
import { KIND_PRESENTATIONS } from '../../../theme/notebookKinds';
import { formatCount } from '../../../utils/formatting';

const INITIAL_HIT_COUNT = 3;
const HIT_COUNT_STEP = 15;

/** A notebook and its best matches. `group` is a `ResultGroup`. */
export function SearchResultGroup({ group, actions }) {
  const { notebook, hitCount } = group;
  const [visibleCount, setVisibleCount] = useState(INITIAL_HIT_COUNT);
  const hits = useMemo(() => listHits(group, visibleCount), [group, visibleCount]);
  const nextCount = Math.min(hitCount - hits.length, HIT_COUNT_STEP);
  const { isLargeText } = useLayout();

  function openTarget(target) {
    Keyboard.dismiss();
    actions.openNotebook(notebook, target);
  }

  return (
    <View testID="search-group">
      <ListGroup>
        <ListRow
          leading={!isLargeText && <NotebookCover notebook={notebook} style={styles.cover} />}
          title={notebook.title}
          detail={`${KIND_PRESENTATIONS[notebook.kind].label} · ${formatCount(hitCount, 'match', 'matches')}`}
          hasChevron
          onPress={openTarget}
        />
        {hits.map((hit, index) => (
          <SearchHitRow key={index} hit={hit} onPress={() => openTarget(hit.target)} />
        ))}
        {nextCount > 0 && (
          <ListRow
            aria-label={`Show ${nextCount} more in ${notebook.title}`}
            title={`Show ${nextCount} more`}
            color="accentText"
            onPress={() => setVisibleCount(visibleCount + nextCount)}
          >
            <Icon name="chevron-down" color="accentText" />
          </ListRow>
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: 56, marginVertical: SPACING.xs, borderRadius: RADII.field },
});
