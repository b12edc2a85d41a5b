// Usage: npm run test:simulation -- [--count N] [--first SEED]
import { build } from 'esbuild';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { values } = parseArgs({
  options: { count: { type: 'string', default: '10000' }, first: { type: 'string', default: '1' } },
});
const outfile = path.resolve('build/simulateSync.cjs');
await build({ entryPoints: ['test/sync/simulateSync.js'], outfile, bundle: true, platform: 'node' });
const { simulateSync } = createRequire(import.meta.url)(outfile);

const summary = { seedCount: Number(values.count), conflictCount: 0, failedSeeds: [] };
for (let index = 0; index < summary.seedCount; index += 1) {
  const seed = Number(values.first) + index;
  try {
    summary.conflictCount += (await simulateSync(seed)).conflictCount;
  } catch (error) {
    console.error(`seed ${seed}: ${error.stack}`);
    summary.failedSeeds.push(seed);
  }
}
console.log(JSON.stringify(summary));
process.exitCode = summary.failedSeeds.length > 0 ? 1 : 0;
