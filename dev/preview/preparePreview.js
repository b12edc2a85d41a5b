import { TextInput } from 'react-native';

import { loadScript } from './loadScript';

/** Gives the browser what the app expects of a phone before any app module loads. */
export async function preparePreview() {
  // @gorhom/bottom-sheet calls this name, which react-native-web lacks.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

  const textContent = 'input, textarea { outline: none } body { user-select: none } #root { overflow: clip }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));

  await loadScript('/canvaskit/canvaskit.js');
  globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (name) => `/canvaskit/${name}` });
}
