import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FlowChecks } from './components/FlowChecks';
import { FlowMap } from './components/FlowMap';
import { EmptyState } from '../../components/EmptyState';
import { useLayout } from '../../components/hooks/useLayout';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { NotebookLoader } from '../../editor/components/NotebookLoader';
import { UndoButtons } from '../../editor/components/UndoButtons';
import { PlayButton } from '../../editor/prototype/PlayButton';
import { useFlow } from '../../editor/prototype/useFlow';
import { useFrameActions } from '../../editor/prototype/useFrameActions';
import { SPACING } from '../../theme/metrics';
import { formatCount } from '../../utils/formatting';

function FlowOverview({ session }) {
  const navigation = useNavigation();
  const { isLandscape } = useLayout();
  const flow = useFlow(session);

  function openFrame(surfaceId, itemId) {
    navigation.popTo('Notebook', { notebookId: session.notebookId, target: { surfaceId, itemId } });
  }

  const { showFrameMenu } = useFrameActions({ session, openFrame });

  return (
    <Screen background="editorBackground">
      <StackHeader
        title="Flow"
        subtitle={`${formatCount(flow.frames.length, 'frame')} · ${formatCount(flow.hotspots.length, 'link')}`}
      >
        <UndoButtons session={session} />
        <View style={styles.lastButton}>
          <PlayButton session={session} />
        </View>
      </StackHeader>
      {flow.frames.length > 0 ? (
        <View style={[styles.body, isLandscape && styles.row]}>
          <FlowMap flow={flow} onOpenFrame={openFrame} onShowFrameMenu={showFrameMenu} />
          <FlowChecks
            session={session}
            flow={flow}
            isSidePanel={isLandscape}
            onOpenProblem={({ frameId, hotspotId }) => openFrame(frameId, hotspotId)}
          />
        </View>
      ) : (
        <EmptyState icon="sitemap-outline" title="Nothing to map" message="Go back and add a frame." />
      )}
    </Screen>
  );
}

/** Params: `notebookId`. */
export function FlowMapScreen({ route }) {
  return (
    <NotebookLoader notebookId={route.params.notebookId}>
      {({ session }) => <FlowOverview session={session} />}
    </NotebookLoader>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  row: { flexDirection: 'row' },
  lastButton: { marginRight: SPACING.md },
});
