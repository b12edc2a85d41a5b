import { createAreaPicker } from './createAreaPicker';
import { createDebouncer } from './createDebouncer';
import { getClientBounds } from './pageGeometry';
import { readTextPassage } from './readPassage';
import { intersectsBounds } from '../model/geometry/bounds';
import { LIGHT_COLORS } from '../theme/colors';

const IDLE_DELAY_MS = 150;

/**
 * Tracks the selected text or area and taps on marks. `selectionChange` carries
 * `{kind: 'text' | 'area', passage, viewBounds}`, or null while the selection is empty, moving or out of view.
 */
export function createSelection({ host, viewer, markLayer }) {
  const domSelection = document.getSelection();
  const areaPicker = createAreaPicker({ viewer, onPick: selectArea });
  let areaPassage = null;
  let hasSelectedText = false;
  let isMoving = false;

  function readSelection() {
    const passage =
      areaPassage ?? (domSelection.isCollapsed ? null : readTextPassage(viewer, domSelection.getRangeAt(0)));
    const viewBounds = passage && markLayer.getPassageBounds(passage);
    const isInView = viewBounds && intersectsBounds(viewBounds, getClientBounds(viewer.container));
    return isInView ? { kind: areaPassage ? 'area' : 'text', passage, viewBounds } : null;
  }

  function reportSelection() {
    isMoving = false;
    const selection = readSelection();
    if (selection) host.emit('selectionChange', selection);
  }

  const scheduleReport = createDebouncer(reportSelection, IDLE_DELAY_MS);

  function handleMovement() {
    if (!isMoving) host.emit('selectionChange', null);
    isMoving = true;
    scheduleReport();
  }

  function selectArea(passage) {
    areaPassage = passage;
    areaPicker.setIsEnabled(false);
    markLayer.setTransientMark({ kind: 'area', color: LIGHT_COLORS.link, passage });
    reportSelection();
  }

  function clearTransientMark() {
    areaPassage = null;
    markLayer.setTransientMark(null);
  }

  function clearSelection() {
    clearTransientMark();
    hasSelectedText = false;
    domSelection.removeAllRanges();
  }

  document.addEventListener('selectionchange', () => {
    // A tap moves the caret, which must not dismiss the actions of the mark that it hit.
    if (domSelection.isCollapsed && !hasSelectedText) return;
    hasSelectedText = !domSelection.isCollapsed;
    if (hasSelectedText) clearTransientMark();
    handleMovement();
  });
  viewer.container.addEventListener('scroll', handleMovement);
  viewer.eventBus.on('scalechanging', handleMovement);
  viewer.eventBus.on('textlayerrendered', scheduleReport);

  viewer.container.addEventListener('click', ({ target, clientX, clientY }) => {
    if (!domSelection.isCollapsed || target.closest('a')) return;
    clearTransientMark();
    const marks = markLayer.findMarksAtPoint({ x: clientX, y: clientY });
    host.emit('selectionChange', null);
    if (marks.length === 0) return;
    const viewBounds = markLayer.getPassageBounds(marks[0].passage);
    host.emit('marksTap', { markIds: marks.map((mark) => mark.id), viewBounds });
  });

  return {
    clearSelection,

    setIsPickingArea(isPickingArea) {
      clearSelection();
      areaPicker.setIsEnabled(isPickingArea);
    },
  };
}
