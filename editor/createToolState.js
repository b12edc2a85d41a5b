/** Returns the options of `tool`: its defaults, overridden by `toolOptions` from the settings. */
export function resolveToolOptions(tool, toolOptions) {
  return { ...tool.defaultOptions, ...toolOptions[tool.id] };
}

/** The editor's methods for the active tool, its remembered options and one-off point requests. */
export function createToolState({ state, tools, settings }) {
  function getTool() {
    return tools.find((tool) => tool.id === state.getState().toolId);
  }

  function cancelPointRequest() {
    state.getState().pointRequest?.resolve(null);
  }

  return {
    getTool,
    cancelPointRequest,
    getToolOptions: () => resolveToolOptions(getTool(), settings.getState().toolOptions),

    setToolOptions(options) {
      const { toolId } = state.getState();
      const { toolOptions } = settings.getState();
      settings.setState({
        toolOptions: { ...toolOptions, [toolId]: { ...toolOptions[toolId], ...options } },
      });
    },

    /** Activates a tool. Choosing the active tool again toggles its options. */
    chooseTool(toolId) {
      cancelPointRequest();
      const { toolId: activeToolId, toolPopover } = state.getState();
      if (toolId === activeToolId)
        state.setState({ toolPopover: toolPopover === 'options' ? null : 'options' });
      else state.setState({ toolId, toolPopover: 'hint', selection: null });
    },

    showToolHint: () => state.setState({ toolPopover: 'hint' }),
    dismissToolPopover: () => state.setState({ toolPopover: null }),

    /** Shows `message` and resolves to the next point that the user touches, or null if they cancel. */
    requestPoint(message) {
      cancelPointRequest();
      state.getState().textEditing?.finishEditing();
      return new Promise((resolve) => {
        function resolveRequest(point) {
          state.setState({ pointRequest: null });
          resolve(point);
        }
        state.setState({
          pointRequest: { message, resolve: resolveRequest },
          selection: null,
          calloutItemId: null,
        });
      });
    },
  };
}
