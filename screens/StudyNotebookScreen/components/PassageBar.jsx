import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionBar } from '../../../components/ActionBar';
import { Capsule } from '../../../components/Capsule';
import { IconButton } from '../../../components/IconButton';
import { useRecord, useSetting } from '../../../context/ServicesContext';
import { bindActions } from '../../../editor/bindActions';
import { ColorOptions, OptionDivider } from '../../../editor/components/InkOptions';
import { HIGHLIGHT_COLORS } from '../../../model/records/pdfTypes';
import { CAPSULE_CLEARANCE, MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { clampNumber } from '../../../utils/clampNumber';
import { linkToNoteAction, PASSAGE_ACTIONS } from '../passageActions';

/** Leaves room for the system's selection handles. */
const GAP_ABOVE = SPACING.lg;
const GAP_BELOW = SPACING.xxl;

function getBarPosition({ x, y, w, h }, barWidth, viewSize) {
  const topIfAbove = y - GAP_ABOVE - MIN_TOUCH_SIZE;
  const top = topIfAbove >= SPACING.sm ? topIfAbove : y + h + GAP_BELOW;
  return {
    transform: [
      { translateX: clampNumber(x + (w - barWidth) / 2, SPACING.sm, viewSize.width - SPACING.sm - barWidth) },
      { translateY: Math.min(top, viewSize.height - CAPSULE_CLEARANCE - MIN_TOUCH_SIZE) },
    ],
  };
}

function HighlightActions({ context }) {
  const { study, selection } = context;
  const highlight = useRecord(study.session, selection.highlightId);
  const [, setDefaultColor] = useSetting('pdfHighlightColor');
  if (!highlight) return null;

  function changeColor({ color }) {
    setDefaultColor(color);
    study.session.updateRecord(highlight.id, { color });
  }

  function removeHighlight() {
    study.reader.clearSelection();
    context.editor.overlays.showUndoToast(
      'Highlight removed',
      study.session.commitChange({ deletions: [highlight] }),
    );
  }

  const [{ label, icon, color: linkColor, onPress }] = bindActions([linkToNoteAction], context);
  return (
    <Capsule role="toolbar" aria-label="Highlight" style={styles.highlightBar}>
      <ColorOptions colors={HIGHLIGHT_COLORS} options={highlight} onChange={changeColor} />
      <OptionDivider />
      <IconButton size={21} label={label} icon={icon} color={linkColor} onPress={onPress} />
      <IconButton
        size={21}
        label="Remove highlight"
        icon="delete-outline"
        color="capsuleDanger"
        onPress={removeHighlight}
      />
    </Capsule>
  );
}

/** The actions on the selected text, area or highlight, placed above it or else below it. */
export function PassageBar({ study, editor, viewSize }) {
  const [barWidth, setBarWidth] = useState(0);
  const selection = useStore(study.reader.state, (state) => state.selection);
  const pdfDoc = useStore(study.reader.state, (state) => state.pdfDoc);
  const isPointRequested = useStore(editor.state, (state) => state.pointRequest !== null);
  if (!selection || isPointRequested) return null;

  const context = { study, editor, pdfDoc, selection };
  return (
    <View
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
      style={[
        styles.bar,
        { maxWidth: viewSize.width - 2 * SPACING.sm, opacity: barWidth > 0 ? 1 : 0 },
        getBarPosition(selection.viewBounds, barWidth, viewSize),
      ]}
    >
      {selection.kind === 'highlight' ? (
        <HighlightActions context={context} />
      ) : (
        <ActionBar label="PDF selection" actions={bindActions(PASSAGE_ACTIONS, context)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0 },
  highlightBar: { paddingHorizontal: SPACING.xs },
});
