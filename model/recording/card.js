// The card that stands for a recording on a page. It is laid out at `CARD_SIZE` and scaled to its bounds.
import { formatTime } from './formatTime';
import { findSegmentIndex } from './transcript';
import { countPlayedBars, getBarFractions } from './waveform';
import { clampNumber } from '../../utils/clampNumber';
import { buildEllipsePath, buildRectanglePath } from '../geometry/pathData';
import { getLayoutScale } from '../items/scaledLayout';

export const CARD_SIZE = { w: 336, h: 132 };
const PADDING = 14;
const CORNER_RADIUS = 14;
const BUTTON = { x: PADDING, y: PADDING, w: 42, h: 42 };
const WAVEFORM = { x: 66, y: 20, w: 200, h: 30 };
const BAR_WIDTH = 3;
const TEXT_TOP = 64;
const PLAY_ICON_PATH = 'M30 27L43 35L30 43Z';
const PAUSE_ICON_PATH = 'M28 27L33 27L33 43L28 43ZM37 27L42 27L42 43L37 43Z';

const CAPTIONS_BY_STATUS = {
  none: 'No transcript yet',
  onDevice: 'Transcribing on the device…',
  cloudPending: 'Waiting for the cloud transcript…',
  failed: 'Transcription stopped',
  done: 'No speech found',
};

/** Returns the words at `positionSec`. Without a position, returns the first words or the transcript's state. */
export function getCardCaption({ segments, transcriptStatus }, positionSec) {
  const showsWords = positionSec !== undefined || ['none', 'done'].includes(transcriptStatus);
  const segment = showsWords && segments[Math.max(0, findSegmentIndex(segments, positionSec ?? 0))];
  return segment ? `“${segment.text}”` : CAPTIONS_BY_STATUS[transcriptStatus];
}

function getWaveformCommands(recording, positionSec, colors) {
  const playedBarCount = countPlayedBars(recording, positionSec);
  return getBarFractions(recording.waveform).map((fraction, index, fractions) => {
    const h = Math.max(BAR_WIDTH, fraction * WAVEFORM.h);
    const x = WAVEFORM.x + (index * WAVEFORM.w) / fractions.length;
    return {
      kind: 'path',
      path: buildRectanglePath({ x, y: WAVEFORM.y + (WAVEFORM.h - h) / 2, w: BAR_WIDTH, h }, BAR_WIDTH / 2),
      fill: index < playedBarCount ? colors.accent : colors.secondaryText,
    };
  });
}

/** `playback` is `{positionSec, isPlaying}` while the recording is in the player. */
export function getCardCommands(recording, colors, playback) {
  const { bounds, title, durationSec, transcriptStatus } = recording;
  const scale = getLayoutScale(bounds, CARD_SIZE);
  const text = { kind: 'text', x: PADDING, width: CARD_SIZE.w - 2 * PADDING, fontSize: 13, lineHeight: 17 };
  const idleCaptionColor = transcriptStatus === 'failed' ? colors.danger : colors.secondaryText;
  const commands = [
    { kind: 'path', path: buildEllipsePath(BUTTON), fill: colors.text },
    { kind: 'path', path: playback?.isPlaying ? PAUSE_ICON_PATH : PLAY_ICON_PATH, fill: colors.background },
    ...getWaveformCommands(recording, playback?.positionSec ?? 0, colors),
    {
      ...text,
      text: formatTime(playback?.positionSec ?? durationSec),
      x: WAVEFORM.x + WAVEFORM.w,
      y: WAVEFORM.y + (WAVEFORM.h - text.lineHeight) / 2,
      width: CARD_SIZE.w - PADDING - WAVEFORM.x - WAVEFORM.w,
      font: 'medium',
      align: 'right',
      maxLines: 1,
      color: colors.secondaryText,
    },
    { ...text, text: title, y: TEXT_TOP, font: 'semibold', fontSize: 14, maxLines: 1, color: colors.text },
    {
      ...text,
      text: getCardCaption(recording, playback?.positionSec),
      y: TEXT_TOP + 21,
      font: 'medium',
      maxLines: 2,
      color: playback ? colors.text : idleCaptionColor,
    },
  ];
  return [
    {
      kind: 'path',
      path: buildRectanglePath(bounds, CORNER_RADIUS * scale),
      fill: colors.surfaceRaised,
      stroke: colors.border,
    },
    { kind: 'group', matrix: [scale, 0, 0, scale, bounds.x, bounds.y], commands },
  ];
}

/** Returns the part of the card at `point`: `{part: 'button' | 'text'}` or `{part: 'waveform', timeSec}`. */
export function findCardPart({ bounds, durationSec }, point) {
  const scale = getLayoutScale(bounds, CARD_SIZE);
  const [x, y] = [(point.x - bounds.x) / scale, (point.y - bounds.y) / scale];
  if (y >= TEXT_TOP || x > WAVEFORM.x + WAVEFORM.w) return { part: 'text' };
  if (x < WAVEFORM.x - BAR_WIDTH) return { part: 'button' };
  return { part: 'waveform', timeSec: clampNumber((x - WAVEFORM.x) / WAVEFORM.w, 0, 1) * durationSec };
}
