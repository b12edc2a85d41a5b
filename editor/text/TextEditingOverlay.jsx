import { useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DraftInput } from './DraftInput';
import { BAR_MARGIN, getTypingArea, SIDE_BAR_WIDTH } from './getTypingArea';
import { TypingBar } from './TypingBar';
import { useHardwareBack } from '../../components/hooks/useHardwareBack';
import { useLayout } from '../../components/hooks/useLayout';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

function TextEditing({ editor, editing, area, viewSize }) {
  const { draftStore, updateDraft, hideSavedItems, finishEditing } = editing;
  const draft = useStore(draftStore);
  const inputRef = useRef(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomInset = Math.max(keyboardHeight, insets.bottom);
  const isBarBeside = useLayout().isLandscapePhone;
  const [barHeight, setBarHeight] = useState(MIN_TOUCH_SIZE);
  const typingArea = getTypingArea(area, { viewSize, bottomInset, barHeight, isBarBeside });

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
      <View
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
        style={[
          styles.bar,
          isBarBeside ? styles.barBeside : styles.barBelow,
          { bottom: bottomInset + BAR_MARGIN },
        ]}
      >
        <TypingBar draft={draft} onChange={changeStyle} onDone={finishEditing} />
      </View>
    </>
  );
}

/** The text field and typing bar of the sticky or text box that is being edited, if any. */
export function TextEditingOverlay({ editor, area, viewSize }) {
  const editing = useStore(editor.state, (state) => state.textEditing);
  return editing && <TextEditing editor={editor} editing={editing} area={area} viewSize={viewSize} />;
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', right: SPACING.sm, pointerEvents: 'box-none' },
  barBelow: { left: SPACING.sm, alignItems: 'center' },
  barBeside: { width: SIDE_BAR_WIDTH, alignItems: 'flex-end' },
});
