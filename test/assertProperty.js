import fc from 'fast-check';

/** Runs a fast-check property with a fixed seed. PROPERTY_SEED and PROPERTY_RUN_COUNT override it for long runs. */
export function assertProperty(property, runCount = 100) {
  return fc.assert(property, {
    seed: Number(process.env.PROPERTY_SEED ?? 1),
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? runCount),
  });
}
