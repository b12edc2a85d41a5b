import { ConvertedFormulaSheet } from './ConvertedFormulaSheet';
import { ConvertInkSheet } from './ConvertInkSheet';
import { prepareContent } from './prepareContent';
import { constrainBounds, getCenter, uniteBounds } from '../../model/geometry/bounds';
import { findAdjacentBounds } from '../../model/geometry/findAdjacentBounds';
import { centerSize } from '../../model/geometry/sizes';
import { getItemsBounds } from '../../model/items/items';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { renderRegionImage } from '../../services/ask/renderRegionImage';
import { buildFormulaBlock } from '../formulas/formulaActions';

const isPenStroke = (item) => item.type === 'stroke' && item.tool === 'pen';
/** A fraction bar becomes a line shape if the pen rests at its end. */
const isHandwriting = (item) => isPenStroke(item) || item.shapeType === 'line';

function getFormulaBounds(editor, size, { inkBounds, placement }) {
  const container =
    getSurfaceBounds(editor.getSurface()) ?? uniteBounds([editor.view.getVisibleBounds(), inkBounds]);
  if (placement === 'replace') return constrainBounds(centerSize(size, getCenter(inkBounds)), container);
  const isOccupied = (bounds) => editor.getScene().findItemsInBounds(bounds).length > 0;
  return findAdjacentBounds(size, { target: inkBounds, container, isOccupied });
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
  const initialLatex = image && (await overlays.showOverlay(ConvertInkSheet, { image }));
  const result = initialLatex && (await overlays.showOverlay(ConvertedFormulaSheet, { image, initialLatex }));
  if (!result) return;

  const { latex, placement } = result;
  const inkBounds = getItemsBounds(items, session.getRecord);
  const block = buildFormulaBlock(editor, latex, (size) =>
    getFormulaBounds(editor, size, { inkBounds, placement }),
  );
  const replacedItems =
    placement === 'replace' ? items.map(({ id }) => session.getRecord(id)).filter(Boolean) : [];
  session.commitChange({ upserts: [block], deletions: replacedItems });
  editor.selectItems([block.id]);
}

export const convertInkAction = {
  label: 'LaTeX',
  isAvailable: (editor) => editor.getSurface().type === 'page' && editor.getSelectedItems().some(isPenStroke),
  run: convertInk,
};
