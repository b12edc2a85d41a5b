import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FlowMapButton } from './components/FlowMapButton';
import { FrameStrip } from './components/FrameStrip';
import { StripButtons } from './components/StripButtons';
import { useOpenFrame } from './hooks/useOpenFrame';
import { hotspotBehavior } from './hotspotBehavior';
import { linkTool } from './linkTool';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLayout } from '../../components/hooks/useLayout';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useSetting } from '../../context/ServicesContext';
import { EditorHeader } from '../../editor/components/EditorHeader';
import { EditorView } from '../../editor/components/EditorView';
import { EmptySurfaceHint } from '../../editor/components/EmptySurfaceHint';
import { UndoButtons } from '../../editor/components/UndoButtons';
import { useEditor } from '../../editor/hooks/useEditor';
import { MentorButton } from '../../editor/mentor/MentorButton';
import { PlayButton } from '../../editor/prototype/PlayButton';
import { promptUsabilityTest } from '../../editor/prototype/promptUsabilityTest';
import { useFrameActions } from '../../editor/prototype/useFrameActions';
import { FRAME_TOOLS } from '../../editor/registry';
import { SPACING } from '../../theme/metrics';

const TOOLS = [...FRAME_TOOLS, linkTool];
const ITEM_BEHAVIORS = { hotspot: hotspotBehavior };
const EMPTY_HINT = {
  // Larger text would cross the edges of the frame.
  maxFontScale: 1.15,
  icon: 'draw',
  title: 'Sketch a screen',
  message: 'Then link its buttons\nand press Play.',
};

export function DesignNotebookScreen({ notebook, session, target }) {
  const navigation = useNavigation();
  const { isTablet, isLandscape, isLandscapePhone } = useLayout();
  const [isStripCollapsed, setIsStripCollapsed] = useSetting('isFrameStripCollapsed');
  const { frames, frame, activeIndex, openFrame } = useOpenFrame(session, target);
  const editor = useEditor({ session, surface: frame, tools: TOOLS, itemBehaviors: ITEM_BEHAVIORS, target });
  const { showAddMenu, showFrameGrid, showFrameMenu } = useFrameActions({
    session,
    activeFrame: frame,
    openFrame,
  });
  const isStripVertical = isTablet || isLandscape;
  const isStripShown = isStripVertical || !isStripCollapsed;
  // On a phone in landscape, the frame is narrower than the hint.
  const hasHint = frames.length === 1 && !isLandscapePhone;

  function showFlowMap() {
    navigation.navigate('FlowMap', { notebookId: notebook.id });
  }

  const menuActions = [
    frame && {
      label: 'Frame options',
      detail: frame.name,
      icon: 'cellphone-cog',
      onPress: () => showFrameMenu(frame),
    },
    frame && !isStripVertical && { label: 'All frames', icon: 'view-grid-outline', onPress: showFrameGrid },
    frame && { label: 'Run a test', icon: 'account-eye-outline', onPress: () => promptUsabilityTest(editor) },
    {
      label: 'Test results',
      icon: 'chart-box-outline',
      onPress: () => navigation.navigate('TestResults', { notebookId: notebook.id }),
    },
  ];

  return (
    <Screen background="editorBackground">
      <EditorHeader
        editor={editor}
        notebook={notebook}
        subtitle={frame && `${frame.name} · ${activeIndex + 1} of ${frames.length}`}
        menuActions={menuActions}
      >
        <UndoButtons session={session} editor={editor} onOpenSurface={openFrame} />
        {isStripVertical && frame && <FlowMapButton session={session} onPress={showFlowMap} />}
        {isStripVertical && frame && <MentorButton editor={editor} />}
        <PlayButton session={session} />
      </EditorHeader>
      {frame ? (
        <View style={[styles.body, isStripVertical && styles.row]}>
          {isStripShown && (
            <FrameStrip
              session={session}
              frames={frames}
              activeIndex={activeIndex}
              isVertical={isStripVertical}
              onOpen={openFrame}
              onShowMenu={showFrameMenu}
            >
              <StripButtons
                isVertical={isStripVertical}
                onAdd={showAddMenu}
                onShowGrid={showFrameGrid}
                onCollapse={() => setIsStripCollapsed(true)}
              />
            </FrameStrip>
          )}
          <View style={styles.body}>
            <EditorView editor={editor}>
              {!isStripVertical && (
                <>
                  <MentorButton isFloating editor={editor} style={styles.mentorButton} />
                  <View style={styles.frameButtons}>
                    {isStripCollapsed && (
                      <IconButton
                        isFloating
                        icon="chevron-down"
                        label="Show frames"
                        onPress={() => setIsStripCollapsed(false)}
                      />
                    )}
                    <FlowMapButton isFloating session={session} onPress={showFlowMap} />
                  </View>
                </>
              )}
            </EditorView>
            {hasHint && <EmptySurfaceHint editor={editor} {...EMPTY_HINT} />}
          </View>
        </View>
      ) : (
        <EmptyState
          icon="cellphone-link"
          title="No frames yet"
          message="A frame is one screen of your prototype."
        >
          <Button icon="plus" label="Add frame" onPress={showAddMenu} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  row: { flexDirection: 'row' },
  mentorButton: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  frameButtons: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, gap: SPACING.sm },
});
