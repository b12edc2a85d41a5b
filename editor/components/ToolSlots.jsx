import { useStore } from 'zustand';

import { InsertSheet } from './InsertSheet';
import { useLayout } from '../../components/hooks/useLayout';
import { ICON_SLOT_LENGTH, IconBar } from '../../components/IconBar';
import { SPACING } from '../../theme/metrics';
import { bindActions } from '../bindActions';
import { INSERT_ACTIONS } from '../registry';
import { pasteAction } from '../selection/editActions';
import { listSlotTools } from '../tools/listSlotTools';

const MAX_PHONE_SLOT_COUNT = 7;

/** The tools that fit in `availableLength`, on a tablet the insert actions if they all fit, and the Insert menu. */
export function ToolSlots({ editor, availableLength, isVertical }) {
  const toolId = useStore(editor.state, (state) => state.toolId);
  const hasSurface = useStore(editor.state, (state) => state.surface !== null);
  const { isTablet } = useLayout();
  const fittingSlotCount = Math.floor((availableLength - 3 * SPACING.sm) / ICON_SLOT_LENGTH);
  const freeSlotCount = Math.max(
    1,
    Math.min(fittingSlotCount, isTablet ? Infinity : MAX_PHONE_SLOT_COUNT) - 1,
  );
  const slotTools = listSlotTools(editor.tools, toolId, freeSlotCount);
  const bindTool = ({ id, label, icon }) => ({ id, label, icon, onPress: () => editor.chooseTool(id) });

  /** Actions need an open surface, so a press while one is loading does nothing. */
  function bindInsertActions(actions) {
    return (hasSurface ? bindActions(actions, editor) : []).map((action) => ({
      ...action,
      id: action.label,
      onPress: () => editor.getScene() && action.onPress(),
    }));
  }

  function showInsertMenu() {
    const menuTools = editor.tools.filter((tool) => !slotTools.includes(tool));
    const actions = [...menuTools.map(bindTool), ...bindInsertActions(INSERT_ACTIONS)];
    editor.overlays.showOverlay(InsertSheet, { actions });
  }

  // Paste comes and goes with the clipboard, which would shift the other slots.
  const actionSlots = bindInsertActions(INSERT_ACTIONS.filter((action) => action !== pasteAction));
  const slots = [
    ...slotTools.map(bindTool),
    ...(editor.tools.length + actionSlots.length <= freeSlotCount ? actionSlots : []),
    { id: 'insert', label: 'Insert', icon: 'plus', onPress: showInsertMenu },
  ];
  return <IconBar slots={slots} selectedId={toolId} isVertical={isVertical} />;
}
