import { promptLinkChange } from '../../editor/prototype/linkPrompts';
import { filterFrameHotspots, findCoveringHotspots, isBackHotspot } from '../../model/prototype/hotspots';

function getSelectedHotspot(editor) {
  return editor.getSelectedItems()[0];
}

const editLinkAction = {
  label: 'Edit link',
  color: 'capsuleLink',
  run: (editor) => promptLinkChange(editor, getSelectedHotspot(editor)),
};

const openTargetAction = {
  label: 'Open linked frame',
  icon: 'arrow-right-circle-outline',
  isIconOnly: true,
  isAvailable: (editor) => !isBackHotspot(getSelectedHotspot(editor)),
  run: (editor) =>
    editor.navigation.setParams({ target: { surfaceId: getSelectedHotspot(editor).targetFrameId } }),
};

const bringToFrontAction = {
  label: 'Bring to front',
  icon: 'flip-to-front',
  isIconOnly: true,
  isAvailable(editor) {
    const hotspot = getSelectedHotspot(editor);
    const frameHotspots = filterFrameHotspots(editor.session.getRecords('hotspot'), hotspot.frameId);
    return findCoveringHotspots(frameHotspots, hotspot).length > 0;
  },
  run: (editor) =>
    editor.session.updateRecord(getSelectedHotspot(editor).id, { order: editor.getScene().getNextOrder() }),
};

export const hotspotBehavior = {
  onOpen: promptLinkChange,
  actions: [editLinkAction, openTargetAction, bringToFrontAction],
};
