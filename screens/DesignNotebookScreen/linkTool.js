import { promptNewLink } from '../../editor/prototype/linkPrompts';
import { constrainPoint, expandBounds, getPointsBounds } from '../../model/geometry/bounds';
import { getHotspotAreaCommands } from '../../model/items/hotspot';
import { fitHotspotBounds } from '../../model/prototype/hotspots';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';

/** A tap makes a hotspot that extends this far around it, the size of an icon button. */
const TAP_HOTSPOT_RADIUS = 24;

function startGesture(editor, startSample) {
  const frame = editor.getSurface();

  function getDraggedBounds(sample) {
    const corners = [startSample, sample].map((point) => constrainPoint(point, getSurfaceBounds(frame)));
    return getPointsBounds(corners);
  }

  return {
    onMove(sample) {
      const bounds = fitHotspotBounds(getDraggedBounds(sample), frame);
      editor.layers.showPreview(getHotspotAreaCommands(bounds, editor.getDrawContext().colors));
    },
    onEnd(sample, isTap) {
      const tappedHotspot = isTap && editor.findItemsAtPoint(sample).find((item) => item.type === 'hotspot');
      if (tappedHotspot) editor.selectItems([tappedHotspot.id]);
      else
        promptNewLink(editor, frame, expandBounds(getDraggedBounds(sample), isTap ? TAP_HOTSPOT_RADIUS : 0));
    },
  };
}

export const linkTool = {
  id: 'link',
  label: 'Link',
  icon: 'link-variant',
  hint: 'Drag over a button to link it',
  startGesture,
};
