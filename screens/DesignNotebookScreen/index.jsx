import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FrameStrip } from './components/FrameStrip';
import { useFrameActions } from './hooks/useFrameActions';
import { linkTool } from './linkTool';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLayout } from '../../components/hooks/useLayout';
import { Screen } from '../../components/Screen';
import { useSetting } from '../../context/ServicesContext';
import { EditorHeader } from '../../editor/components/EditorHeader';
import { EditorView } from '../../editor/components/EditorView';
import { UndoButtons } from '../../editor/components/UndoButtons';
import { useActiveSurface } from '../../editor/hooks/useActiveSurface';
import { useEditor } from '../../editor/hooks/useEditor';
import { FRAME_TOOLS } from '../../editor/registry';

const TOOLS = [...FRAME_TOOLS, linkTool];

export function DesignNotebookScreen({ notebook, session, target }) {
  const navigation = useNavigation();
  const { isTablet, isLandscape } = useLayout();
  const [isStripCollapsed, setIsStripCollapsed] = useSetting('isFrameStripCollapsed');
  const {
    surfaces: frames,
    activeSurface: frame,
    activeIndex,
    openSurface: openFrame,
  } = useActiveSurface({ session, type: 'frame', target });
  const editor = useEditor({ session, surface: frame, tools: TOOLS, target });
  const { showAddMenu, showFrameMenu } = useFrameActions({ session, openFrame });
  const isStripVertical = isTablet || isLandscape;

  const menuActions = [
    frame && {
      label: 'Frame options',
      detail: frame.name,
      icon: 'cellphone-cog',
      onPress: () => showFrameMenu(frame),
    },
    !isStripVertical && {
      label: isStripCollapsed ? 'Show frames' : 'Hide frames',
      icon: 'view-carousel-outline',
      onPress: () => setIsStripCollapsed(!isStripCollapsed),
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
        <UndoButtons session={session} />
        <Button
          isCompact
          icon="play"
          label="Play"
          disabled={!frame}
          onPress={() => navigation.navigate('Play', { notebookId: notebook.id })}
        />
      </EditorHeader>
      {frame ? (
        <View style={[styles.body, isStripVertical && styles.row]}>
          {(isStripVertical || !isStripCollapsed) && (
            <FrameStrip
              frames={frames}
              activeIndex={activeIndex}
              isVertical={isStripVertical}
              onOpen={openFrame}
              onShowMenu={showFrameMenu}
              onAdd={showAddMenu}
            />
          )}
          <EditorView editor={editor} />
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

const styles = StyleSheet.create({ body: { flex: 1 }, row: { flexDirection: 'row' } });
