import { simulateSync } from '../../../test/sync/simulateSync';

// `npm run test:simulation` runs 10,000 seeds.
test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])(
  'three devices converge and lose no edit (seed %i)',
  (seed) => expect(simulateSync(seed)).resolves.toBeDefined(),
);
