import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DraftInput } from './DraftInput';
import { TypingBar } from './TypingBar';
import { useHardwareBack } from '../../components/hooks/useHardwareBack';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

function TextEditing({ editor, editing, area }) {
  const { draftStore, updateDraft, hideSavedItems, finishEditing } = editing;
  const draft = useStore(draftStore);
  const inputRef = useRef(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomInset = Math.max(keyboardHeight, insets.bottom);
  // `area` already leaves out the safe area and the toolbar, whose room the typing bar takes.
  const typingArea = {
    ...area,
    h: Math.max(area.h + insets.bottom - bottomInset - SPACING.xl, MIN_TOUCH_SIZE),
  };

  useHardwareBack(finishEditing);
  useEffect(hideSavedItems, [hideSavedItems]);

  function changeStyle(fields) {
    updateDraft(fields);
    inputRef.current.focus();
  }

  return (
    <>
      <Pressable
        accessible={false}
        testID="typing-backdrop"
        onPress={finishEditing}
        style={StyleSheet.absoluteFill}
      />
      <DraftInput
        ref={inputRef}
        editor={editor}
        draft={draft}
        area={typingArea}
        onChangeText={(text) => updateDraft({ text: text.replace(/\r\n?/g, '\n') })}
      />
      <View style={[styles.bar, { bottom: bottomInset + SPACING.md }]}>
        <TypingBar draft={draft} onChange={changeStyle} onDone={finishEditing} />
      </View>
    </>
  );
}

/** The text field and typing bar of the sticky or text box that is being edited, if any. */
export function TextEditingOverlay({ editor, area }) {
  const editing = useStore(editor.state, (state) => state.textEditing);
  return editing && <TextEditing editor={editor} editing={editing} area={area} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
