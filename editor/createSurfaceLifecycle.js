import { createScene } from '../services/notebook/createScene';

/** The editor's methods for opening, redrawing, resizing and closing the surface that it shows. */
export function createSurfaceLifecycle(editor, dispatcher) {
  const { session, state, view, layers } = editor;
  const { renderer, canvasViewports } = editor.services;
  const liveStatesById = new Map();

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

  /** Sets the `size` of the view and its uncovered `area`. */
  function resizeView(size, area) {
    // The surface moves under the pointer, which would extend a stroke with a straight line.
    dispatcher.endActiveGesture();
    layers.setViewSize(size);
    view.setArea(area);
  }

  return { setLiveState, openSurface, repaintSurface, closeSurface, resizeView };
}
