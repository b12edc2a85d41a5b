import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { compareByOrder, createReorderChange } from '../ordering';

function buildRecords(orders) {
  return orders.map((order, index) => ({ id: `record-${index}`, order })).sort(compareByOrder);
}

function applyChange(records, { upserts }) {
  return records.map((record) => upserts.find(({ id }) => id === record.id) ?? record).sort(compareByOrder);
}

test('a move between distinct orders changes only the moved record', () => {
  expect(createReorderChange(buildRecords([0, 1, 2]), 2, 1).upserts).toEqual([
    { id: 'record-2', order: 0.5 },
  ]);
});

test('any sequence of moves gives the expected sequence, also among equal orders', () => {
  const orders = fc.array(fc.nat(3), { minLength: 1, maxLength: 6 });
  const moves = fc.array(fc.tuple(fc.nat(), fc.nat()));

  assertProperty(
    fc.property(orders, moves, (initialOrders, indexPairs) => {
      let records = buildRecords(initialOrders);
      const expectedIds = records.map(({ id }) => id);
      for (const indexPair of indexPairs) {
        const [fromIndex, toIndex] = indexPair.map((index) => index % records.length);
        expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));
        records = applyChange(records, createReorderChange(records, fromIndex, toIndex));
      }
      expect(records.map(({ id }) => id)).toEqual(expectedIds);
    }),
  );
});
