import { sortByReadingOrder } from '../sortByReadingOrder';

function sortNames(boundsByName) {
  const entries = Object.entries(boundsByName).map(([name, [x, y, w, h]]) => ({
    name,
    bounds: { x, y, w, h },
  }));
  return sortByReadingOrder(entries).map(({ name }) => name);
}

test('reads an uneven row from the left', () => {
  const names = sortNames({ below: [0, 200, 100, 100], right: [200, -15, 100, 100], left: [0, 0, 100, 100] });

  expect(names).toEqual(['left', 'right', 'below']);
});

test('reads each column under a title to its end', () => {
  const names = sortNames({
    right1: [200, 50, 100, 150],
    left2: [0, 160, 100, 140],
    right2: [200, 210, 100, 90],
    left1: [0, 50, 100, 100],
    title: [0, 0, 300, 30],
  });

  expect(names).toEqual(['title', 'left1', 'left2', 'right1', 'right2']);
});

test('reads overlapping entries from the top', () => {
  expect(sortNames({ lower: [0, 50, 100, 100], upper: [50, 0, 100, 100] })).toEqual(['upper', 'lower']);
});
