import { makeMutable } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

import { createItemOperations } from './createItemOperations';
import { createToolDispatcher } from './createToolDispatcher';
import { createToolState } from './createToolState';
import { createViewportController } from './createViewportController';
import { createInputController } from './input/createInputController';
import { createLayers } from './layers/createLayers';
import { createScene } from '../services/notebook/createScene';

/**
 * Assembles the editor of one notebook. Tools and actions receive this object and reach everything
 * through it: the notebook `session`, the app's `services`, `adapters`, `overlays` and `navigation`.
 */
export function createEditor({ session, tools, itemBehaviors, services, adapters, overlays, navigation }) {
  const { renderer, settings, canvasViewports } = services;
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
  const liveStatesById = new Map();
  const view = createViewportController(layers.setViewport);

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
    ...createToolState({ state, tools, settings }),
    ...createItemOperations({ state, session, view }),
    getDrawContext: () => state.getState().drawContext,
    setLiveState,
    openSurface,
    repaintSurface,
    closeSurface,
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

  /** Redraws an item with unsaved state, such as a playback position, which it reads with `getLiveState(id)`. */
  function setLiveState(itemId, liveState) {
    liveStatesById.set(itemId, liveState);
    editor.getScene()?.invalidateItems([itemId]);
  }

  function paintSurface(surface, scene, colors) {
    const drawContext = {
      ...renderer.createDrawContext(session, colors),
      getLiveState: (itemId) => liveStatesById.get(itemId),
    };
    layers.showBackground(surface, colors);
    layers.startScene({ surface, scene, drawContext });
    return { surface, scene, drawContext };
  }

  /** Shows `surface`, whose ink must be loaded, in the palette `colors`. */
  function openSurface(surface, colors) {
    const scene = createScene(session, surface.id);
    scene.subscribe(editor.refreshSelection);
    const content = paintSurface(surface, scene, colors);
    view.setContent({ surface, scene, savedViewport: canvasViewports.getState()[surface.id] });
    state.setState(content);
  }

  /** Redraws the open surface from a newer record of it or in another palette, keeping all other state. */
  function repaintSurface(surface, colors) {
    const { scene } = state.getState();
    if (!scene) return;
    layers.stopScene();
    state.setState(paintSurface(surface, scene, colors));
    layers.setViewport(view.getViewport());
  }

  function closeSurface() {
    const { surface, scene } = state.getState();
    if (!scene) return;
    dispatcher.endActiveGesture();
    state.getState().textEditing?.finishEditing();
    if (surface.isUnbounded) canvasViewports.setState({ [surface.id]: view.getViewport() });
    layers.stopScene();
    scene.dispose();
    state.setState({ scene: null, selection: null, calloutItemId: null });
  }

  return editor;
}
