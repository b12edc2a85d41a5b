import { makeMutable } from 'react-native-reanimated';

import { createPictureSlot } from './createPictureSlot';
import { startSceneLayer } from './startSceneLayer';
import { expandBounds } from '../../model/geometry/bounds';
import { buildRectanglePath } from '../../model/geometry/pathData';
import { toSurfaceBounds } from '../../model/geometry/viewport';
import { getCornerRadius, getPaperCommands } from '../../model/items/paper';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { recordPicture, toSkiaRect, UNBOUNDED_AREA } from '../../services/rendering/skiaCanvas';

const FRAME_BORDER_WIDTH = 5;

function getBackgroundCommands(surface, colors) {
  const bounds = getSurfaceBounds(surface);
  if (!bounds) return [];
  const borderPath = buildRectanglePath(
    expandBounds(bounds, FRAME_BORDER_WIDTH),
    getCornerRadius(surface) + FRAME_BORDER_WIDTH,
  );
  const edge =
    surface.type === 'frame'
      ? { kind: 'path', path: borderPath, fill: colors.frameBorder }
      : {
          kind: 'path',
          path: buildRectanglePath({ ...bounds, y: 2 }),
          fill: colors.shadow,
          opacity: 0.12,
          blur: 5,
        };
  return [edge, ...getPaperCommands(surface, colors)];
}

function createClip(bounds, radius) {
  return { rect: toSkiaRect(bounds), rx: radius, ry: radius };
}

/** The pictures that the editor's canvas stacks: the paper, the finished items and the tool's preview. */
export function createLayers({ session, renderer }) {
  const slots = { background: createPictureSlot(), scene: createPictureSlot(), preview: createPictureSlot() };
  const clip = makeMutable(createClip(UNBOUNDED_AREA, 0));
  let sceneLayer = null;
  let viewSize = null;
  let hiddenIds = [];
  let dimmedOpacities = new Map();

  function drawPreview(drawContent) {
    slots.preview.setPicture(recordPicture(drawContent));
  }

  function applyOpacities() {
    sceneLayer?.setItemOpacities(new Map([...dimmedOpacities, ...hiddenIds.map((id) => [id, 0])]));
  }

  return {
    slots,
    clip,
    /** Replaces the preview with what `drawContent(canvas)` draws, in surface coordinates. */
    drawPreview,
    drawItems: (canvas, items) => sceneLayer.drawItems(canvas, items),
    showPreview: (commands) => drawPreview((canvas) => renderer.drawCommands(canvas, commands)),

    /** Clears the preview and shows hidden items again, in one visual step with any pending edit. */
    clearPreview() {
      hiddenIds = [];
      applyOpacities();
      sceneLayer?.presentEdits();
      slots.preview.clearPicture();
    },

    /** Hides exactly the items `itemIds` until the next `clearPreview`. */
    hideItems(itemIds) {
      hiddenIds = itemIds;
      applyOpacities();
    },

    /** Draws exactly the items `itemIds` at `opacity`. An empty list restores them all. */
    dimItems(itemIds, opacity) {
      dimmedOpacities = new Map(itemIds.map((id) => [id, opacity]));
      applyOpacities();
    },

    showBackground(surface, colors) {
      const bounds = getSurfaceBounds(surface);
      clip.set(bounds ? createClip(bounds, getCornerRadius(surface)) : createClip(UNBOUNDED_AREA, 0));
      slots.background.setPicture(
        recordPicture((canvas) => renderer.drawCommands(canvas, getBackgroundCommands(surface, colors))),
      );
    },

    /** Starts drawing `{surface, scene, drawContext}` at the next `setViewport`. */
    startScene(content) {
      sceneLayer = startSceneLayer({ ...content, session, renderer, slot: slots.scene });
      applyOpacities();
    },

    stopScene() {
      sceneLayer?.stop();
      sceneLayer = null;
    },

    setViewSize(size) {
      viewSize = size;
    },

    setViewport(viewport) {
      if (viewSize)
        sceneLayer?.setView(toSurfaceBounds(viewport, { x: 0, y: 0, ...viewSize }), viewport.scale);
    },
  };
}
