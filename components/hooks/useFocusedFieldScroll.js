import { useRef } from 'react';
import { TextInput } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

/** Room for a sheet's sticky header above the field, and for an error message below it. */
const TOP_MARGIN = MIN_TOUCH_SIZE + SPACING.sm;
const BOTTOM_MARGIN = 2 * SPACING.lg;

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
    const [fieldRect, viewRect] = [field, scrollElement].map((element) => element.getBoundingClientRect());
    // A field that is taller than the view keeps its top in view.
    const distance = Math.min(
      fieldRect.bottom + BOTTOM_MARGIN - viewRect.bottom,
      fieldRect.top - TOP_MARGIN - viewRect.top,
    );
    if (distance > 0) ref.current.scrollTo({ y: scrollElement.scrollTop + distance, animated: false });
  }

  return { ref, onLayout: revealFocusedField };
}
