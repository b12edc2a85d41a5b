import { promptNewLink } from '../../editor/prototype/linkPrompts';
import { isOnSelection } from '../../editor/selection/selectionGeometry';
import { lassoTool } from '../../editor/tools/lassoTool';
import { constrainPoint, getPointsBounds } from '../../model/geometry/bounds';
import { getHotspotAreaCommands } from '../../model/items/hotspot';
import { getTappedArea } from '../../model/prototype/getTappedArea';
import { fitHotspotBounds } from '../../model/prototype/hotspots';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';

function startLinkGesture(editor, startSample) {
  const frame = editor.getSurface();
  const hadSelection = editor.getSelectedItems().length > 0;
  editor.clearSelection();

  function getDraggedBounds(sample) {
    const corners = [startSample, sample].map((point) => constrainPoint(point, getSurfaceBounds(frame)));
    return getPointsBounds(corners);
  }

  function showArea(bounds) {
    const { colors } = editor.getDrawContext();
    editor.layers.showPreview(getHotspotAreaCommands(fitHotspotBounds(bounds, frame), colors));
  }

  /** Shows the area while its target is chosen. It is deferred because the end of a gesture clears the preview. */
  function linkArea(bounds) {
    queueMicrotask(() => {
      showArea(bounds);
      promptNewLink(editor, frame, bounds).finally(editor.layers.clearPreview);
    });
  }

  function handleTap(sample) {
    const hotspot = editor.findItemsAtPoint(sample).find((item) => item.type === 'hotspot');
    const nearbyItems = editor.getScene().findItemsInBounds(getPointsBounds([sample]));
    if (hotspot) editor.selectItems([hotspot.id]);
    else if (!hadSelection) linkArea(getTappedArea(sample, nearbyItems, frame));
  }

  return {
    onMove: (sample) => showArea(getDraggedBounds(sample)),
    onEnd: (sample, isTap) => (isTap ? handleTap(sample) : linkArea(getDraggedBounds(sample))),
  };
}

export const linkTool = {
  id: 'link',
  label: 'Link',
  icon: 'link-variant',
  hint: 'Tap or drag over a button to link it',
  acceptsFingerTap: true,
  handlesSelection: true,
  startGesture: (editor, sample) =>
    isOnSelection(editor.state.getState().selection, sample)
      ? lassoTool.startGesture(editor, sample)
      : startLinkGesture(editor, sample),
};
