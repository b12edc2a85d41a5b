import { getItemCommands } from '../../model/items/items';

/** Shows the unsaved `items`, then `extraCommands`, as the tool's preview. */
export function showItemPreview(editor, items, extraCommands = []) {
  const commands = items.flatMap((item) => getItemCommands(item, editor.getDrawContext()));
  editor.layers.showPreview([...commands, ...extraCommands]);
}
