import { getAudioSize, indexFrames } from './audioFiles';
import { FEATURES, getTranscriptionCost } from '../../functions/contract/plans';
import { getEndOffset, getFramesDurationSec } from '../../model/recording/adts';
import {
  buildM4aHeader,
  buildM4aTrailer,
  M4A_HEADER_LENGTH,
  readStreamLength,
} from '../../model/recording/m4a';
import { AppError } from '../../utils/AppError';
import { concatenateBytes } from '../../utils/bytes';

export const CHUNK_DURATION_SEC = 60;

async function indexAudio(fileStore, audioUri) {
  const size = await getAudioSize(fileStore, audioUri);
  const streamLength = readStreamLength(await fileStore.readRange(audioUri, 0, M4A_HEADER_LENGTH));
  const length = Math.min(streamLength, size - M4A_HEADER_LENGTH);
  const frameIndex = await indexFrames(fileStore, audioUri, { start: M4A_HEADER_LENGTH, length });
  if (!frameIndex) throw new AppError('audio-unreadable', `audioUri ${audioUri} holds no ADTS frame`);
  return frameIndex;
}

/**
 * Opens a recording's audio as one chunk per minute that the server would count. Each minute ends at its nearest
 * frame boundary, so every chunk costs one credit. `readChunk(index)` resolves to `{startSec, durationSec,
 * adtsBytes, getM4aBytes()}`.
 */
export async function openAudioChunks(fileStore, audioUri) {
  const { format, offsets, lengths } = await indexAudio(fileStore, audioUri);
  const framesPerChunk = CHUNK_DURATION_SEC / getFramesDurationSec(1, format);

  async function readChunk(chunkIndex) {
    const startFrame = Math.round(chunkIndex * framesPerChunk);
    const endFrame = Math.round((chunkIndex + 1) * framesPerChunk);
    const startOffset = offsets[startFrame];
    const frameIndex = {
      format,
      offsets: offsets.slice(startFrame, endFrame).map((offset) => offset - startOffset),
      lengths: lengths.slice(startFrame, endFrame),
    };
    const adtsBytes = await fileStore.readRange(
      audioUri,
      M4A_HEADER_LENGTH + startOffset,
      getEndOffset(frameIndex),
    );
    return {
      startSec: getFramesDurationSec(startFrame, format),
      durationSec: getFramesDurationSec(frameIndex.offsets.length, format),
      adtsBytes,
      getM4aBytes: () =>
        concatenateBytes([buildM4aHeader(frameIndex), adtsBytes, buildM4aTrailer(frameIndex)]),
    };
  }

  const totalCost = getTranscriptionCost(getFramesDurationSec(offsets.length, format));
  return { chunkCount: totalCost / FEATURES.transcribe.cost, readChunk };
}
