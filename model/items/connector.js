import { defineItemType, LAYERS } from './defineItemType';
import { getDistance, getPointsBounds } from '../geometry/bounds';
import { buildPolylinePath, CUBIC_TO, MOVE_TO } from '../geometry/pathData';
import { polygonContainsPoint, sweepHitsPolyline } from '../geometry/polyline';
import { idSchema, inkColorSchema } from '../records/fieldSchemas';
import { getArrowheadPoints } from '../shapes/arrowhead';
import { flattenCurve, getCurvePoint, routeConnector } from '../shapes/connectorCurve';

const LINE_WIDTH = 2;
const BARB_LENGTH = 10;

/** Returns the draw commands of an arrow along `curve` (see `routeConnector`). */
export function getConnectorCommands(curve, color) {
  const [start, ...controlPoints] = curve;
  const tip = curve[3];
  const tail = flattenCurve(curve).findLast((point) => getDistance(point, tip) >= BARB_LENGTH) ?? curve[2];
  const path = [
    [MOVE_TO, start.x, start.y],
    [CUBIC_TO, ...controlPoints.flatMap(({ x, y }) => [x, y])],
    ...buildPolylinePath(getArrowheadPoints(tail, tip, BARB_LENGTH)),
  ];
  return [{ kind: 'path', path, stroke: color, strokeWidth: LINE_WIDTH }];
}

/**
 * A connector stores no geometry: it is routed from the present bounds of its two items.
 * `getItemTypes` returns the definitions of those items, which this module cannot import without a cycle.
 */
export function createConnectorType(getItemTypes) {
  function getEnds({ fromId, toId }, getRecord) {
    return [getRecord(fromId), getRecord(toId)].map((item) => ({
      item,
      definition: getItemTypes().find(({ type }) => type === item.type),
    }));
  }

  function getCurve(connector, getRecord) {
    const ends = getEnds(connector, getRecord);
    return routeConnector(...ends.map(({ item, definition }) => definition.getBounds(item, getRecord)));
  }

  return defineItemType({
    type: 'connector',
    label: 'Connector',
    parentField: 'pageId',
    referenceFields: ['fromId', 'toId'],
    fields: { fromId: idSchema, toId: idSchema, color: inkColorSchema },
    paintMargin: BARB_LENGTH + LINE_WIDTH,
    resizeMode: 'none',
    isErasable: true,
    hasInkColor: true,
    getLayer: () => LAYERS.ink,
    getBounds: (connector, getRecord) => getPointsBounds(flattenCurve(getCurve(connector, getRecord))),
    getAccessibilityLabel(connector, getRecord) {
      const [from, to] = getEnds(connector, getRecord).map(({ item, definition }) =>
        definition.getAccessibilityLabel(item, getRecord),
      );
      return `Connector from ${from} to ${to}`;
    },
    getDrawCommands: (connector, { colors, getRecord }) =>
      getConnectorCommands(getCurve(connector, getRecord), colors.ink[connector.color]),
    isHit: (connector, sweep, getRecord) =>
      sweepHitsPolyline(sweep, flattenCurve(getCurve(connector, getRecord))),
    isInsidePolygon: (connector, polygon, getRecord) =>
      polygonContainsPoint(polygon, getCurvePoint(getCurve(connector, getRecord), 0.5)),
    applyTransform: (connector) => connector,
  });
}
