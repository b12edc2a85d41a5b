import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Capsule } from '../../components/Capsule';
import { FadeView } from '../../components/FadeView';
import { useOverlays } from '../../context/OverlaysContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { useActiveTool } from '../hooks/useActiveTool';

/** The active tool's options or hint, above the toolbar. */
export function ToolPopover({ editor }) {
  const toolPopover = useStore(editor.state, (state) => state.toolPopover);
  const { tool, options } = useActiveTool(editor);
  // A toast takes the same position as the hint.
  const hasToast = useStore(useOverlays().state, (state) => state.toast !== null);

  if (toolPopover === 'options' && tool.Options) {
    return (
      <FadeView key="options" style={styles.container}>
        <Capsule role="toolbar" aria-label={`${tool.label} options`} style={styles.options}>
          <tool.Options options={options} onChange={editor.setToolOptions} />
        </Capsule>
      </FadeView>
    );
  }
  if (!toolPopover || !tool.hint || hasToast) return null;
  return (
    <FadeView key="hint" style={[styles.container, styles.inert]}>
      <Capsule style={styles.hint}>
        <AppText
          variant="caption"
          color="capsuleText"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.hintText}
        >
          {tool.hint}
        </AppText>
      </Capsule>
    </FadeView>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  inert: { pointerEvents: 'none' },
  options: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: MIN_TOUCH_SIZE / 2 + 1,
  },
  hint: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
  hintText: { flexShrink: 1 },
});
