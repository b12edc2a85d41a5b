import { faults } from '../fakes/faults';

/** Each `fault` is an entry of `dev/servers/openAiFaults.js`. */
const STAND_IN_OPTIONS = {
  normal: {},
  slow: { fault: 'slow' },
  stall: { fault: 'stall' },
  timeout: { fault: 'stall', deadlineMs: 1000 },
  refusal: { fault: 'refusal' },
  429: { fault: 'rateLimit' },
  malformed: { fault: 'malformed' },
  'critique with strokes': { fault: 'strokes' },
  'no maths': { fault: 'noMath' },
  'no sources': { fault: 'noSources' },
  'sandbox failure': { fault: 'alteredCommand' },
  'long output': { fault: 'longOutput' },
};

export const title = 'OpenAI stand-in';
export const commands = Object.entries(STAND_IN_OPTIONS).map(([name, openAi]) => ({
  label: `OpenAI: ${name}`,
  run: () => faults.setState({ openAi }),
}));
