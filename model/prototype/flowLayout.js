// Positions are in map coordinates, with the origin at the top left of the map.
import { getTapDistances } from './flowGraph';
import { findStartFrame } from './frames';
import { groupBy, indexById } from '../../utils/collections';

const NODE_HEIGHT = 216;
export const NODE_LABEL_HEIGHT = 28;
export const COLUMN_GAP = 48;
const ROW_GAP = 84;
const ROW_PITCH = NODE_LABEL_HEIGHT + NODE_HEIGHT + ROW_GAP;
const MAP_MARGIN = { x: 48, y: 16 };
/** Arrows to a wrapped row must pass under the row above it, so linked frames wrap late. */
const MIN_LINKED_ROW_CAPACITY = 12;

function getNodeWidth(frame) {
  return Math.round((frame.width * NODE_HEIGHT) / frame.height);
}

function getRowWidth(frames) {
  return frames.reduce((width, frame) => width + getNodeWidth(frame) + COLUMN_GAP, -COLUMN_GAP);
}

/** Splits `layer` into the fewest rows of at most `capacity` frames, all of about the same length. */
function splitIntoRows(layer, capacity) {
  const rowCount = Math.ceil(layer.length / capacity);
  const getRowStart = (rowIndex) => Math.ceil((rowIndex * layer.length) / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    layer.slice(getRowStart(rowIndex), getRowStart(rowIndex + 1)),
  );
}

/** Returns rows of frames by their distance in taps from the start frame, then rows of the unreachable ones. */
function groupIntoRows({ frames, hotspots }) {
  const framesById = indexById(frames);
  const distances = getTapDistances(hotspots, findStartFrame(frames).id);
  const reachableFrames = [...distances.keys()].map((id) => framesById.get(id));
  const unreachableFrames = frames.filter((frame) => !distances.has(frame.id));
  const layers = [...groupBy(reachableFrames, (frame) => distances.get(frame.id)).values()];
  // A cell is about twice as tall as it is wide, so full rows of this capacity make a square map.
  const capacity = Math.ceil(Math.sqrt(2 * frames.length));
  return [
    ...layers.flatMap((layer) => splitIntoRows(layer, Math.max(capacity, MIN_LINKED_ROW_CAPACITY))),
    ...splitIntoRows(unreachableFrames, capacity),
  ];
}

/**
 * Lays out `flow` (`{frames, hotspots}`, with at least one frame) in centered rows from the start frame
 * down. Returns the map's `bounds` and its `nodes`, each `{frame, bounds, rowIndex}` for a thumbnail.
 */
export function layOutFlow(flow) {
  const rows = groupIntoRows(flow);
  const mapWidth = Math.max(...rows.map(getRowWidth)) + 2 * MAP_MARGIN.x;

  const nodes = rows.flatMap((row, rowIndex) => {
    const y = MAP_MARGIN.y + NODE_LABEL_HEIGHT + rowIndex * ROW_PITCH;
    let x = (mapWidth - getRowWidth(row)) / 2;
    return row.map((frame) => {
      const bounds = { x, y, w: getNodeWidth(frame), h: NODE_HEIGHT };
      x += bounds.w + COLUMN_GAP;
      return { frame, bounds, rowIndex };
    });
  });
  return {
    nodes,
    bounds: { x: 0, y: 0, w: mapWidth, h: rows.length * ROW_PITCH - ROW_GAP + 2 * MAP_MARGIN.y },
  };
}
