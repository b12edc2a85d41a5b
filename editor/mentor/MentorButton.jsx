import { View } from 'react-native';

import { MentorSheet } from './MentorSheet';
import { describeOpenCount, OpenCountBadge } from './OpenCountBadge';
import { usePinnedNotes } from './useMentorNotes';
import { IconButton } from '../../components/IconButton';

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
        isFloating={isFloating}
        onPress={showSheet}
      />
      <OpenCountBadge count={openCount} />
    </View>
  );
}
