import { useState } from 'react';
import { TextInput } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTypingViewport } from './useTypingViewport';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { toViewPoint } from '../../model/geometry/viewport';
import { getStickyPadding, STICKY_CORNER_RADIUS } from '../../model/items/sticky';
import { getDraftBounds } from '../../model/text/textLayout';
import { DEFAULT_LINE_HEIGHT_RATIO } from '../../services/rendering/layoutParagraph';
import { FONT_FAMILIES } from '../../theme/typography';

/**
 * The native text field that stands where the canvas would draw `draft`. It is laid out at the typing zoom,
 * so that text, caret and selection handles are sharp, and it scrolls once it is taller than `area`.
 */
export function DraftInput({ editor, draft, area, onChangeText, ref }) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  // The caret starts after the text. Once focused, the field controls it.
  const [selection, setSelection] = useState({ start: draft.text.length, end: draft.text.length });
  const { viewport } = editor.view;
  const bounds = getDraftBounds(draft, editor.services.renderer.measureText);
  const scale = useTypingViewport(editor, { bounds, fontSize: draft.fontSize }, area);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toViewPoint(viewport.get(), bounds);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: viewport.get().scale / scale }] };
  });

  const isSticky = draft.type === 'sticky';
  const inputStyle = {
    width: bounds.w * scale,
    minHeight: Math.min(Math.ceil(bounds.h * scale), area.h),
    maxHeight: area.h,
    padding: isSticky ? getStickyPadding({ bounds }) * scale : 0,
    fontSize: draft.fontSize * scale,
    lineHeight: draft.fontSize * scale * DEFAULT_LINE_HEIGHT_RATIO,
    color: isSticky ? colors.stickyText : colors.ink[draft.color],
  };
  const paperStyle = isSticky && {
    borderRadius: STICKY_CORNER_RADIUS * scale,
    backgroundColor: colors.sticky[draft.color],
  };

  return (
    <Animated.View style={[styles.container, paperStyle, positionStyle]}>
      <TextInput
        ref={ref}
        autoFocus
        multiline
        disableFullscreenUI
        allowFontScaling={false}
        aria-label={isSticky ? 'Sticky note text' : 'Text'}
        keyboardAppearance={scheme}
        value={draft.text}
        selection={selection}
        onFocus={() => setSelection(undefined)}
        onChangeText={onChangeText}
        style={[styles.input, inputStyle]}
      />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: 1,
    outlineWidth: 2,
    outlineOffset: 3,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
    transformOrigin: 'top left',
  },
  input: {
    fontFamily: FONT_FAMILIES.medium,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
