import { useDerivedValue } from 'react-native-reanimated';

import { toViewPoint } from '../../model/geometry/viewport';

/** Returns a shared value with the view point of the tip of the pin at `index` in the shared `offsets`. */
export function usePinTip({ editor, note, index, offsets }) {
  const { viewport } = editor.view;
  const { anchor } = note;
  return useDerivedValue(() => {
    const offset = offsets.get()[index];
    // `offsets` follows a new note one frame later.
    if (!offset) return toViewPoint(viewport.get(), anchor);
    return { x: viewport.get().x + offset.x, y: viewport.get().y + offset.y };
  });
}
