import { ConvertedFormulaSheet } from './ConvertedFormulaSheet';
import { ConvertInkSheet } from './ConvertInkSheet';
import { prepareContent } from './prepareContent';
import {
  constrainBounds,
  containsBounds,
  expandBounds,
  getCenter,
  uniteBounds,
} from '../../model/geometry/bounds';
import { findAdjacentBounds } from '../../model/geometry/findAdjacentBounds';
import { findClearBounds } from '../../model/geometry/findClearBounds';
import { centerSize } from '../../model/geometry/sizes';
import { getItemsBounds } from '../../model/items/items';
import { constrainToSurface, getSurfaceBounds } from '../../model/records/surfaceTypes';
import { renderRegionImage } from '../../services/ask/renderRegionImage';
import { createId } from '../../utils/createId';
import { buildFormulaBlock, openFormulaDraft } from '../formulas/formulaActions';

/** In surface units: how far from the ink a formula may go when every side of it is occupied. */
const MAX_PLACEMENT_DISTANCE = 480;

const isPenStroke = (item) => item.type === 'stroke' && item.tool === 'pen';
/** A fraction bar becomes a line shape if the pen rests at its end. */
const isHandwriting = (item) => isPenStroke(item) || item.shapeType === 'line';

function getFormulaBounds(editor, size, { inkBounds, placement }) {
  const container =
    getSurfaceBounds(editor.getSurface()) ?? uniteBounds([editor.view.getVisibleBounds(), inkBounds]);
  if (placement === 'replace') return constrainBounds(centerSize(size, getCenter(inkBounds)), container);
  const isOccupied = (bounds) => editor.getScene().findItemsInBounds(bounds).length > 0;
  const adjacentBounds = findAdjacentBounds(size, { target: inkBounds, container, isOccupied });
  if (!isOccupied(adjacentBounds)) return adjacentBounds;
  const clearBounds = findClearBounds(size, {
    container: constrainToSurface(expandBounds(inkBounds, MAX_PLACEMENT_DISTANCE), editor.getSurface()),
    isClear: (bounds) => !isOccupied(bounds),
  });
  return clearBounds ?? adjacentBounds;
}

function addFormula(editor, inkItems, { latex, placement }) {
  const { session } = editor;
  const inkBounds = getItemsBounds(inkItems, session.getRecord);
  const block = buildFormulaBlock(editor, latex, (size) =>
    getFormulaBounds(editor, size, { inkBounds, placement }),
  );
  const replacedItems =
    placement === 'replace' ? inkItems.map(({ id }) => session.getRecord(id)).filter(Boolean) : [];
  session.commitChange({ upserts: [block], deletions: replacedItems });
  editor.selectItems([block.id]);
  if (!containsBounds(editor.view.getVisibleBounds(), block.bounds)) editor.view.revealBounds(block.bounds);
}

async function convertInk(editor) {
  const { session, overlays, services } = editor;
  const { items: selectedItems, lassoPolygon: polygon } = editor.state.getState().selection;
  const items = selectedItems.filter(isHandwriting);
  const image = await prepareContent(editor, 'latexFromInk', () =>
    renderRegionImage(
      { renderer: services.renderer, session },
      { surface: editor.getSurface(), items, polygon },
    ),
  );
  const text = image && (await overlays.showOverlay(ConvertInkSheet, { image }));
  if (!text) return;

  const draft = openFormulaDraft(editor, { key: createId(), text });
  const result = await overlays.showOverlay(ConvertedFormulaSheet, { image, draft });
  if (result) addFormula(editor, items, result);
  draft.close();
}

export const convertInkAction = {
  label: 'LaTeX',
  isAvailable: (editor) => editor.getSurface().type === 'page' && editor.getSelectedItems().some(isPenStroke),
  run: convertInk,
};
