import { routeConnector } from '../connectorCurve';

const BOX = { x: 0, y: 0, w: 100, h: 100 };

test.each([
  ['right', { x: 300, y: 40 }, { x: 105, y: 50 }, { x: 295, y: 90 }],
  ['left', { x: -300, y: 40 }, { x: -5, y: 50 }, { x: -195, y: 90 }],
  ['below', { x: 40, y: 300 }, { x: 50, y: 105 }, { x: 90, y: 295 }],
  ['above', { x: 40, y: -300 }, { x: 50, y: -5 }, { x: 90, y: -195 }],
])('a connector to an item %s joins the facing sides', (_, position, expectedStart, expectedEnd) => {
  const curve = routeConnector(BOX, { ...BOX, ...position });

  expect([curve[0], curve[3]]).toEqual([expectedStart, expectedEnd]);
});
