import { showLastConversation, startConversation } from './conversation';
import { readRegionText } from '../../model/ask/regionText';
import { getPointsBounds } from '../../model/geometry/bounds';
import { getRecordType } from '../../model/records/recordTypes';
import { renderRegionImage } from '../../services/ask/renderRegionImage';

/** Returns the lasso's `polygon` with the `items` that may show in it, or else the selected items alone. */
function getSelectedRegion(editor) {
  const { items: selectedItems, lassoPolygon: polygon } = editor.state.getState().selection;
  const items = polygon ? editor.getScene().findItemsInBounds(getPointsBounds(polygon)) : selectedItems;
  return {
    surface: editor.getSurface(),
    polygon,
    items: items.filter(({ type }) => !getRecordType(type).isEditorOnly),
  };
}

async function loadRegionSubject({ session, services: { renderer } }, region) {
  const renderItems = (items) => renderRegionImage({ renderer, session }, { ...region, items });
  const { text, unreadItems } = readRegionText(region, session.getRecord);
  return {
    icon: 'lasso',
    title: region.polygon ? 'The area you circled' : 'Your selection',
    material: { images: [await renderItems(region.items)], text, pages: [] },
    loadUnreadImages: async () => (unreadItems.length > 0 ? [await renderItems(unreadItems)] : []),
  };
}

export const askAction = {
  label: 'Ask',
  color: 'capsuleAccent',
  isAvailable: (editor) => getSelectedRegion(editor).items.length > 0,
  run(editor) {
    const region = getSelectedRegion(editor);
    startConversation(editor, () => loadRegionSubject(editor, region));
  },
};

export const lastAnswerAction = {
  label: 'Last answer',
  icon: 'message-text-outline',
  isAvailable: (editor) => editor.state.getState().lastConversation !== null,
  run: showLastConversation,
};
