/** The order in which tools move to the Insert menu as the toolbar narrows. Other tools follow, last first. */
const OVERFLOW_ORDER = ['text', 'shape', 'connector', 'highlighter'];

/** Returns the `slotCount` of `tools` that get a toolbar slot, in their order. The active tool always does. */
export function listSlotTools(tools, activeToolId, slotCount) {
  const toolIds = tools.map((tool) => tool.id).reverse();
  const overflowIds = [...new Set([...OVERFLOW_ORDER, ...toolIds])]
    .filter((id) => toolIds.includes(id) && id !== activeToolId)
    .slice(0, Math.max(0, tools.length - slotCount));
  return tools.filter((tool) => !overflowIds.includes(tool.id));
}
