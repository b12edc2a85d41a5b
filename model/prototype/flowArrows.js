// Draw commands for the hotspots and arrows of a flow map, in map coordinates (see `layOutFlow`).
import { COLUMN_GAP, NODE_LABEL_HEIGHT } from './flowLayout';
import { isBackHotspot } from './hotspots';
import { getCenter } from '../geometry/bounds';
import { buildRectanglePath, CUBIC_TO, LINE_TO, MOVE_TO, QUAD_TO } from '../geometry/pathData';
import { toViewBounds } from '../geometry/viewport';

const ARROWHEAD = { length: 8, halfWidth: 5.5 };
const TIP_GAP = 4;
const GUTTER_OFFSET = COLUMN_GAP / 3;
/** A hotspot that ends this close to the bottom of its thumbnail sends its arrow straight down. */
const BOTTOM_EXIT_DISTANCE = 32;
/** More returning arrows than this, as from a tab bar on every frame, are drawn faintly. */
const MAX_STRONG_RETURNING_COUNT = 8;

/** `direction` is the unit vector along which the arrow arrives at `tip`. */
function buildArrowhead(tip, direction) {
  const base = { x: tip.x - direction.x * ARROWHEAD.length, y: tip.y - direction.y * ARROWHEAD.length };
  const spread = { x: direction.y * ARROWHEAD.halfWidth, y: -direction.x * ARROWHEAD.halfWidth };
  return [
    [MOVE_TO, base.x + spread.x, base.y + spread.y],
    [LINE_TO, tip.x, tip.y],
    [LINE_TO, base.x - spread.x, base.y - spread.y],
  ];
}

/** Returns the middle of the left (`side` -1) or right (`side` 1) edge of `bounds`. */
function getSidePoint(bounds, side) {
  const center = getCenter(bounds);
  return { x: center.x + (side * bounds.w) / 2, y: center.y };
}

function getFacingSide(source, target) {
  return getCenter(target).x < getCenter(source).x ? -1 : 1;
}

/** Returns `{segments, x}`: a path from `area` to the bottom of its row that avoids the thumbnail, and where it ends. */
function buildRowExit({ area, source, target }) {
  const rowBottom = source.y + source.h;
  if (rowBottom - (area.y + area.h) < BOTTOM_EXIT_DISTANCE) {
    const { x } = getCenter(area);
    return {
      x,
      segments: [
        [MOVE_TO, x, area.y + area.h],
        [LINE_TO, x, rowBottom],
      ],
    };
  }
  // A hotspot in one half of its frame exits on that side, so its arrow crosses no neighbor.
  const spansCenter = Math.abs(getCenter(area).x - getCenter(source).x) < area.w / 2;
  const side = getFacingSide(source, spansCenter ? target : area);
  const start = getSidePoint(area, side);
  const edgeX = getSidePoint(source, side).x;
  const x = edgeX + side * GUTTER_OFFSET;
  const segments = [
    [MOVE_TO, start.x, start.y],
    [LINE_TO, edgeX, start.y],
    [QUAD_TO, x, start.y, x, start.y + GUTTER_OFFSET],
    [LINE_TO, x, rowBottom],
  ];
  return { x, segments };
}

function buildForwardArrow(link) {
  const { source, target } = link;
  const exit = buildRowExit(link);
  const tip = { x: getCenter(target).x, y: target.y - NODE_LABEL_HEIGHT };
  const curveTop = source.y + source.h;
  const curveBottom = tip.y - ARROWHEAD.length;
  return [
    ...exit.segments,
    [CUBIC_TO, exit.x, curveBottom, tip.x, curveTop, tip.x, curveBottom],
    [LINE_TO, tip.x, tip.y],
    ...buildArrowhead(tip, { x: 0, y: 1 }),
  ];
}

function buildReturningArrow({ area, source, target }) {
  const sharesColumn = source.x < target.x + target.w && target.x < source.x + source.w;
  // Between frames in one column, the arrow swings around the outer side of both.
  const entrySide = -getFacingSide(source, target);
  const exitSide = sharesColumn ? entrySide : -entrySide;
  const start = { x: getSidePoint(source, exitSide).x, y: getCenter(area).y };
  const entry = getSidePoint(target, entrySide);
  const tip = { x: entry.x + entrySide * TIP_GAP, y: entry.y };
  const handleLength = source.y === target.y ? COLUMN_GAP * 0.7 : COLUMN_GAP;
  return [
    [MOVE_TO, start.x, start.y],
    [
      CUBIC_TO,
      start.x + exitSide * handleLength,
      start.y,
      tip.x + entrySide * handleLength,
      tip.y,
      tip.x,
      tip.y,
    ],
    ...buildArrowhead(tip, { x: -entrySide, y: 0 }),
  ];
}

/**
 * Returns `{overlay, underlay}`, the draw commands that go over and under the thumbnails of `nodes`.
 * The overlay has the hotspots and the arrows to the next row. Every other arrow passes under the frames.
 */
export function getFlowCommands(nodes, hotspots, colors) {
  const nodesByFrameId = new Map(nodes.map((node) => [node.frame.id, node]));
  const areaCommands = [];
  const nextRowPaths = [];
  const laterRowPaths = [];
  const returningPaths = [];

  for (const hotspot of hotspots) {
    const { frame, bounds: source, rowIndex } = nodesByFrameId.get(hotspot.frameId);
    const area = toViewBounds({ ...source, scale: source.h / frame.height }, hotspot.bounds);
    const path = buildRectanglePath(area, 3);
    areaCommands.push(
      { kind: 'path', path, fill: colors.link, opacity: 0.16 },
      { kind: 'path', path, stroke: colors.link },
    );
    if (isBackHotspot(hotspot)) continue;

    const targetNode = nodesByFrameId.get(hotspot.targetFrameId);
    const link = { area, source, target: targetNode.bounds };
    if (targetNode.rowIndex === rowIndex + 1) nextRowPaths.push(buildForwardArrow(link));
    else if (targetNode.rowIndex > rowIndex) laterRowPaths.push(buildForwardArrow(link));
    else returningPaths.push(buildReturningArrow(link));
  }

  function getArrowCommands(paths, opacity) {
    return paths.map((path) => ({ kind: 'path', path, stroke: colors.link, strokeWidth: 2, opacity }));
  }

  const returningOpacity = returningPaths.length > MAX_STRONG_RETURNING_COUNT ? 0.2 : 0.55;
  return {
    overlay: [...areaCommands, ...getArrowCommands(nextRowPaths, 1)],
    underlay: [...getArrowCommands(returningPaths, returningOpacity), ...getArrowCommands(laterRowPaths, 1)],
  };
}
