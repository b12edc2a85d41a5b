import { createContext, useRef } from 'react';
import { TextInput } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

/** Room for a sheet's sticky header above the field, and for a line of text below it. */
const TOP_MARGIN = MIN_TOUCH_SIZE + SPACING.sm;
const BOTTOM_MARGIN = 2 * SPACING.lg;

/** Holds the `onErrorLayout` of the enclosing scroll view, if any. */
export const ErrorLayoutContext = createContext(undefined);

/**
 * Returns `ref` and `onLayout` for a scroll view that the keyboard shrinks, which keep its focused field in view.
 * Android does this by itself; iOS leaves the field behind the keyboard. `onErrorLayout`, on the message below the
 * field, reveals that too. `footerHeight` is how much of the scroll view's bottom is covered.
 */
export function useFocusedFieldScroll(footerHeight = 0) {
  const ref = useRef(null);

  function revealFocusedField(errorHeight) {
    const field = TextInput.State.currentlyFocusedInput();
    const scrollElement = ref.current?.getNativeScrollRef();
    if (!field || !scrollElement?.contains(field)) return;
    const [fieldRect, viewRect] = [field, scrollElement].map((element) => element.getBoundingClientRect());
    // A field that is taller than the view keeps its top in view.
    const distance = Math.min(
      fieldRect.bottom + errorHeight + BOTTOM_MARGIN - (viewRect.bottom - footerHeight),
      fieldRect.top - TOP_MARGIN - viewRect.top,
    );
    if (distance > 0) ref.current.scrollTo({ y: scrollElement.scrollTop + distance, animated: false });
  }

  return {
    ref,
    onLayout: () => revealFocusedField(0),
    onErrorLayout: (event) => revealFocusedField(event.nativeEvent.layout.height),
  };
}
