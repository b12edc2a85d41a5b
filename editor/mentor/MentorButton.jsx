import { StyleSheet, View } from 'react-native';

import { MentorSheet } from './MentorSheet';
import { describeOpenCount, OpenCountBadge } from './OpenCountBadge';
import { usePinnedNotes } from './useMentorNotes';
import { IconButton } from '../../components/IconButton';
import { SHADOWS } from '../../theme/metrics';

/** Opens the mentor sheet. `isFloating` is for use over the page, where the header has no room. */
export function MentorButton({ editor, isFloating, style }) {
  const openCount = usePinnedNotes(editor.session).length;

  function showSheet() {
    editor.state.getState().textEditing?.finishEditing();
    editor.hideCallout();
    editor.overlays.showOverlay(MentorSheet, { editor });
  }

  return (
    <View style={style}>
      <IconButton
        icon="school-outline"
        label="Mentor"
        accessibilityHint={describeOpenCount(openCount)}
        background={isFloating ? 'surfaceRaised' : undefined}
        onPress={showSheet}
        style={isFloating && styles.floating}
      />
      <OpenCountBadge count={openCount} />
    </View>
  );
}

const styles = StyleSheet.create({ floating: { boxShadow: SHADOWS.card } });
