import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { OverlaysProvider, useOverlays } from '../../context/OverlaysContext';
import { useFocusedFieldScroll } from '../hooks/useFocusedFieldScroll';

const SCROLL_VIEW_BOTTOM = 500;
const INITIAL_OFFSET = 100;

/**
 * Lays out a scroll view while a field that ends at `fieldBottom` has the focus, and then the field's error if it has
 * an `errorHeight`. Returns the view's `scrollTo`.
 */
function layOutScrollView({
  fieldBottom,
  fieldTop = fieldBottom - 48,
  containsField = true,
  errorHeight,
  footerHeight,
}) {
  const field = { getBoundingClientRect: () => ({ top: fieldTop, bottom: fieldBottom }) };
  const scrollElement = {
    scrollTop: INITIAL_OFFSET,
    contains: () => containsField,
    getBoundingClientRect: () => ({ top: 0, bottom: SCROLL_VIEW_BOTTOM }),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const { ref, onLayout, onErrorLayout } = renderHook(() => useFocusedFieldScroll(footerHeight)).result
    .current;
  ref.current = { getNativeScrollRef: () => scrollElement, scrollTo: jest.fn() };
  onLayout();
  if (errorHeight) onErrorLayout({ nativeEvent: { layout: { height: errorHeight } } });
  return ref.current.scrollTo;
}

test('showing an overlay dismisses the keyboard', () => {
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => {});
  const { showOverlay } = renderHook(useOverlays, { wrapper: OverlaysProvider }).result.current;

  showOverlay(() => null);

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

test('a focused field below the shrunken scroll view is scrolled above its edge', () => {
  const scrollTo = layOutScrollView({ fieldBottom: SCROLL_VIEW_BOTTOM + 200 });

  expect(scrollTo.mock.calls[0][0].y).toBeGreaterThan(INITIAL_OFFSET + 200);
});

test('a focused field taller than the scroll view keeps its top in view', () => {
  const scrollTo = layOutScrollView({ fieldTop: 150, fieldBottom: 2000 });

  expect(scrollTo.mock.calls[0][0].y).toBeLessThan(INITIAL_OFFSET + 150);
});

test('an error below the edge is scrolled into view', () => {
  const scrollTo = layOutScrollView({ fieldBottom: SCROLL_VIEW_BOTTOM - 50, errorHeight: 80 });

  expect(scrollTo.mock.calls[0][0].y).toBeGreaterThan(INITIAL_OFFSET + 30);
});

test('a focused field behind the footer is scrolled above it', () => {
  const scrollTo = layOutScrollView({ fieldBottom: SCROLL_VIEW_BOTTOM - 50, footerHeight: 90 });

  expect(scrollTo.mock.calls[0][0].y).toBeGreaterThan(INITIAL_OFFSET + 40);
});

test('a focused field that is in view causes no scroll', () => {
  expect(layOutScrollView({ fieldBottom: SCROLL_VIEW_BOTTOM - 200 })).not.toHaveBeenCalled();
});

test('a focused field of another overlay causes no scroll', () => {
  expect(layOutScrollView({ fieldBottom: 900, containsField: false })).not.toHaveBeenCalled();
});
