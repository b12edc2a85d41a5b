const sampleModules = require.context('../samples', false, /\.sample\.js$/);

/** Each sample module exports `title` and `createSample({services, adapters})`, which returns the notebook. */
const samples = sampleModules.keys().map(sampleModules);

async function createAllSamples(context) {
  for (const sample of samples) await sample.createSample(context);
}

export const title = 'Sample notebooks';
export const commands = [
  { label: 'Add all samples', run: createAllSamples },
  ...samples.map((sample) => ({ label: `Add ${sample.title}`, run: sample.createSample })),
];
