import { startTextEditing } from './startTextEditing';
import { STICKY_COLOR_KEYS, STICKY_SIZE } from '../../model/items/sticky';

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
