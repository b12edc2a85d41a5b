import { makeMutable } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

import { createItemOperations } from './createItemOperations';
import { createSurfaceLifecycle } from './createSurfaceLifecycle';
import { createToolDispatcher } from './createToolDispatcher';
import { createToolState } from './createToolState';
import { createViewportController } from './createViewportController';
import { createInputController } from './input/createInputController';
import { createLayers } from './layers/createLayers';

/**
 * Assembles the editor of one notebook. Tools and actions receive this object and reach everything
 * through it: the notebook `session`, the app's `services`, `adapters`, `overlays` and `navigation`.
 */
export function createEditor({ session, tools, itemBehaviors, services, adapters, overlays, navigation }) {
  const { renderer, settings } = services;
  const state = createStore(() => ({
    surface: null,
    scene: null,
    drawContext: null,
    toolId: tools[0].id,
    /** 'options', 'hint' or null. */
    toolPopover: null,
    /** `{items, bounds, lassoPolygon}`. `items` is empty after a tap to paste, or a loop around part of an item. */
    selection: null,
    isDraggingSelection: false,
    pointRequest: null,
    /** The mentor note whose callout is showing. */
    calloutItemId: null,
    /** Set by `startTextEditing` while a sticky or text box is being typed in. */
    textEditing: null,
    /** The `{subject, turns}` of the Ask sheet's last answer. */
    lastConversation: null,
    openError: null,
  }));
  const layers = createLayers({ session, renderer });
  const view = createViewportController(layers.setViewport);
  const toolState = createToolState({ state, tools, settings });

  const editor = {
    session,
    services,
    adapters,
    overlays,
    navigation,
    tools,
    itemBehaviors,
    state,
    view,
    layers,
    input: createInputController({
      viewport: view.viewport,
      limits: view.limits,
      onToolEvent: handleToolEvent,
    }),
    /** Shared value with the selection's bounds while it is dragged, otherwise null. */
    draggedBounds: makeMutable(null),
    ...toolState,
    ...createItemOperations({ state, session, view, getTool: toolState.getTool }),
    getDrawContext: () => state.getState().drawContext,
  };
  const dispatcher = createToolDispatcher(editor);

  function handleToolEvent(type, sample) {
    const isFirstStylusContact = sample.isStylus && !settings.getState().hasUsedStylus;
    if (isFirstStylusContact) {
      settings.setState({ hasUsedStylus: true, drawWithFinger: false });
      overlays.showToast('Stylus detected. Fingers now move the page.');
    }
    dispatcher.handleToolEvent(type, sample);
  }

  return Object.assign(editor, createSurfaceLifecycle(editor, dispatcher));
}
