import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PaneDivider } from './PaneDivider';
import { useLayout } from '../../../components/hooks/useLayout';
import { useServices } from '../../../context/ServicesContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { clampNumber } from '../../../utils/clampNumber';

const MIN_PANE_WIDTH = 300;

/**
 * Shows the panes side by side on a tablet, and one above the other on a phone. Both always stay
 * mounted and laid out, so that each keeps its position.
 */
export function StudyPanes({ study, pdfPane, notePane }) {
  const { notebookId } = study.session;
  const { pdf } = useServices();
  const { isTablet, width } = useLayout();
  const styles = useStyles();
  const activePane = useStore(study.state, (state) => state.pane);
  const splitRatio = useStore(pdf.studyViews, (views) => views[notebookId]?.splitRatio ?? 0.5);
  const limits = { minX: MIN_PANE_WIDTH, maxX: width - MIN_PANE_WIDTH };
  const dividerX = clampNumber(Math.round(splitRatio * width), limits.minX, limits.maxX);

  function renderPane(pane, content, splitStyle) {
    const isHidden = !isTablet && pane !== activePane;
    return (
      <View
        testID={`${pane}-pane`}
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.pane, isTablet ? splitStyle : StyleSheet.absoluteFill, isHidden && styles.hiddenPane]}
      >
        {content}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {renderPane('pdf', pdfPane, { width: dividerX })}
      {renderPane('page', notePane, { flex: 1 })}
      {isTablet && (
        <PaneDivider
          x={dividerX}
          {...limits}
          onChange={(x) => pdf.updateStudyView(notebookId, { splitRatio: x / width })}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  pane: { zIndex: 1, backgroundColor: colors.editorBackground },
  hiddenPane: { zIndex: 0, opacity: 0, pointerEvents: 'none' },
}));
