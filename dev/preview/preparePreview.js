import { TextInput } from 'react-native';

import { emulateFontScale } from './emulateFontScale';
import { findReactProp } from './findReactProp';
import { loadScript } from './loadScript';
import { LIGHT_COLORS } from '../../theme/colors';

// The last rule matches the phone, where a closing overlay's children cannot take touches either.
const PAGE_STYLE = `
  input, textarea { outline: none; caret-color: ${LIGHT_COLORS.accent} }
  body { user-select: none }
  #root, [data-testid='editor'], [role='dialog'] > div { overflow: clip !important }
  [role='dialog'][aria-hidden='true'] * { pointer-events: none !important }`;

/** Gives the browser what the app expects of a phone before any app module loads. */
export async function preparePreview() {
  // @gorhom/bottom-sheet calls this name, which react-native-web lacks.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_STYLE }));

  const fontScale = new URLSearchParams(location.search).get('fontScale');
  if (fontScale) emulateFontScale(Number(fontScale));
  // The screenshots' accessibility audit reads `hitSlop` with this.
  globalThis.findReactProp = findReactProp;

  await loadScript('/canvaskit/canvaskit.js');
  globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (name) => `/canvaskit/${name}` });
}
