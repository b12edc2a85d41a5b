import { StyleSheet, View } from 'react-native';

import { startTextEditing } from './startTextEditing';
import { StickyOptions } from './TextOptions';
import { Sheet } from '../../components/Sheet';
import { STICKY_COLOR_KEYS, STICKY_SIZE } from '../../model/items/sticky';

function StickyColorSheet({ color, onClose }) {
  return (
    <Sheet title="Note colour">
      <View role="radiogroup" style={styles.swatches}>
        <StickyOptions size={36} ringColor="text" options={{ color }} onChange={onClose} />
      </View>
    </Sheet>
  );
}

function getSelectedStickies(editor) {
  return editor.getSelectedItems().filter((item) => item.type === 'sticky');
}

/** The editor behavior of stickies and text boxes. */
export const textItemBehavior = {
  onOpen: startTextEditing,
  actions: [
    {
      label: 'Edit',
      icon: 'pencil-outline',
      run: (editor) => startTextEditing(editor, editor.getSelectedItems()[0]),
    },
  ],
};

/** A new sticky has the color of the last one added. */
export const insertStickyAction = {
  label: 'Sticky note',
  icon: 'sticker-text-outline',
  isAvailable: (editor) => editor.getSurface().type === 'page',
  run(editor) {
    const color = editor.session.getRecords('sticky').at(-1)?.color ?? STICKY_COLOR_KEYS[0];
    const bounds = editor.getInsertionBounds(STICKY_SIZE);
    startTextEditing(editor, editor.buildItem({ type: 'sticky', text: '', color, bounds }));
  },
};

export const recolorStickiesAction = {
  label: 'Note colour',
  icon: 'format-color-fill',
  isIconOnly: true,
  isAvailable: (editor) => getSelectedStickies(editor).length > 0,
  async run(editor) {
    const [{ color }, ...otherStickies] = getSelectedStickies(editor);
    const isShared = otherStickies.every((sticky) => sticky.color === color);
    const fields = await editor.overlays.showOverlay(StickyColorSheet, { color: isShared ? color : null });
    if (fields)
      editor.session.commitChange({
        upserts: getSelectedStickies(editor).map((sticky) => ({ ...sticky, ...fields })),
      });
  },
};

const styles = StyleSheet.create({ swatches: { flexDirection: 'row', justifyContent: 'space-between' } });
