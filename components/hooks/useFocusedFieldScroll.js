import { useRef } from 'react';
import { TextInput } from 'react-native';

import { SPACING } from '../../theme/metrics';

/** Leaves room for the field's error message. */
const FIELD_MARGIN = 2 * SPACING.lg;

/**
 * Returns props for a scroll view that the keyboard shrinks, which keep its focused field in view.
 * Android does this by itself; iOS leaves the field behind the keyboard.
 */
export function useFocusedFieldScroll() {
  const ref = useRef(null);

  function revealFocusedField() {
    const field = TextInput.State.currentlyFocusedInput();
    const scrollElement = ref.current?.getNativeScrollRef();
    if (!field || !scrollElement?.contains(field)) return;
    const hiddenHeight =
      field.getBoundingClientRect().bottom + FIELD_MARGIN - scrollElement.getBoundingClientRect().bottom;
    if (hiddenHeight > 0)
      ref.current.scrollTo({ y: scrollElement.scrollTop + hiddenHeight, animated: false });
  }

  return { ref, onLayout: revealFocusedField };
}
