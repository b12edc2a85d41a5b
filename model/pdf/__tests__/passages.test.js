import { createLineQuads, getQuadBounds, joinTextLines } from '../passages';

function getLineBounds(runs) {
  return createLineQuads(runs).map(getQuadBounds);
}

test('adjacent runs on one line become one quad', () => {
  const runs = [
    { x: 0, y: 100, w: 40, h: 10 },
    { x: 44, y: 100, w: 20, h: 10 },
  ];

  expect(getLineBounds(runs)).toEqual([{ x: 0, y: 100, w: 64, h: 10 }]);
});

test.each([
  ['the next line', { x: 0, y: 88, w: 40, h: 10 }],
  ['the next column', { x: 70, y: 100, w: 40, h: 10 }],
])('a run in %s gets its own quad', (_, secondRun) => {
  const runs = [{ x: 0, y: 100, w: 40, h: 10 }, secondRun];

  expect(getLineBounds(runs)).toEqual(runs);
});

test.each([
  ['ther-\nmodynamics', 'thermodynamics'],
  ['abge-\nschlossene  Hülle\n', 'abgeschlossene Hülle'],
  ['a well-known\nlaw', 'a well-known law'],
])('joins the lines of %j', (text, expected) => {
  expect(joinTextLines(text)).toBe(expected);
});
