import { getFramesDurationSec, parseFormat } from '../../model/recording/adts';
import { buildM4aHeader, buildM4aTrailer } from '../../model/recording/m4a';
import { concatenateBytes } from '../../utils/bytes';

/** One ADTS frame of silence: AAC-LC, 16 kHz, mono. */
const SILENT_FRAME = [0xff, 0xf1, 0x60, 0x40, 0x01, 0x7f, 0xfc, 0x01, 0x18, 0x20, 0x07];

/** Returns a recording's audio file with `durationSec` of silence. */
export function buildSilentM4a(durationSec) {
  const format = parseFormat(SILENT_FRAME);
  const frames = Array(Math.ceil(durationSec / getFramesDurationSec(1, format))).fill(SILENT_FRAME);
  const frameIndex = {
    format,
    offsets: frames.map((frame, index) => index * frame.length),
    lengths: frames.map((frame) => frame.length),
  };
  return concatenateBytes([buildM4aHeader(frameIndex), ...frames, buildM4aTrailer(frameIndex)]);
}
