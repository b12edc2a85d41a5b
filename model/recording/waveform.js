import { clampNumber } from '../../utils/clampNumber';

export const WAVEFORM_BAR_COUNT = 40;
export const MAX_LEVEL = 100;
const SILENCE_DB = -55;
const MAX_SAMPLE_COUNT = 160;

/** `samples[index]` is the level at `index * intervalSec`, or null if the app was suspended then. */
export const EMPTY_LEVEL_TRACK = { intervalSec: 0.1, samples: [] };

/** Converts a meter reading in dBFS to a level from 0 to `MAX_LEVEL`. */
export function convertToLevel(levelDb) {
  return Math.round(MAX_LEVEL * clampNumber(1 - levelDb / SILENCE_DB, 0, 1));
}

/** Returns `track` with `level` at `timeSec`. A full track halves its resolution, so its size is bounded. */
export function addLevelSample(track, timeSec, level) {
  const { intervalSec, samples } = track;
  const index = Math.floor(timeSec / intervalSec);
  if (index < samples.length) return track;
  if (index < MAX_SAMPLE_COUNT)
    return { intervalSec, samples: [...samples, ...Array(index - samples.length).fill(null), level] };
  const evenSamples = samples.filter((_, sampleIndex) => sampleIndex % 2 === 0);
  return addLevelSample({ intervalSec: 2 * intervalSec, samples: evenSamples }, timeSec, level);
}

/** Returns `WAVEFORM_BAR_COUNT` levels over `durationSec`. A time without a sample gets the mean level. */
export function buildWaveform({ intervalSec, samples }, durationSec) {
  const levels = samples.filter((sample) => sample !== null);
  const meanLevel = Math.round(levels.reduce((sum, level) => sum + level / levels.length, 0));
  const samplesPerBar = durationSec / intervalSec / WAVEFORM_BAR_COUNT;
  return Array.from(
    { length: WAVEFORM_BAR_COUNT },
    (_, barIndex) => samples[Math.floor((barIndex + 0.5) * samplesPerBar)] ?? meanLevel,
  );
}

/** Returns each bar's height as a fraction of the tallest, so that a distant speaker still shows. */
export function getBarFractions(waveform) {
  const peakLevel = Math.max(1, ...waveform);
  return waveform.map((level) => level / peakLevel);
}

export function countPlayedBars({ waveform, durationSec }, positionSec) {
  return Math.ceil((positionSec / durationSec) * waveform.length);
}
