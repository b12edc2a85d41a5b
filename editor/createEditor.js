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
    /** `{items, bounds, lassoPolygon}`. `items` is empty where the user tapped to paste. */
    selection: null,
    isDraggingSelection: false,
    pointRequest: null,
    openError: null,
  }));
  const layers = createLayers({ session, renderer });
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
    openSurface,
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

  /** Shows `surface`, whose ink must be loaded, in the palette `colors`. */
  function openSurface(surface, colors) {
    const isSameSurface = state.getState().surface?.id === surface.id;
    const savedViewport = isSameSurface ? view.getViewport() : canvasViewports.getState()[surface.id];
    const scene = createScene(session, surface.id);
    const drawContext = renderer.createDrawContext(session, colors);
    scene.subscribe(editor.refreshSelection);
    layers.showBackground(surface, colors);
    layers.startScene({ surface, scene, drawContext });
    view.setContent({ surface, scene, savedViewport });
    state.setState({ surface, scene, drawContext });
  }

  function closeSurface() {
    const { surface, scene } = state.getState();
    if (!scene) return;
    dispatcher.endActiveGesture();
    if (surface.isUnbounded) canvasViewports.setState({ [surface.id]: view.getViewport() });
    layers.stopScene();
    scene.dispose();
    state.setState({ scene: null, selection: null });
  }

  return editor;
}
