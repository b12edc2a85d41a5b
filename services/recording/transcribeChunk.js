import { fromByteArray } from 'base64-js';

import { splitIntoSegments } from '../../model/recording/transcript';
import { computeTextChecksum } from '../../utils/checksum';

/**
 * The same minute of the same audio in the same language always has the same id, so the server recognizes a repeat
 * after any restart or retry. It is the random UUID of the file with its last 8 digits replaced.
 */
function getRequestId({ audioUri, language }, chunkIndex) {
  const [uuidPrefix] = audioUri.match(/[0-9a-f-]{28}/);
  return uuidPrefix + computeTextChecksum(`${audioUri} ${language} ${chunkIndex}`);
}

/** Resolves to the segments of the next chunk of `job`, in the time of the whole recording. */
export async function transcribeChunk({ cloud, transcriber }, { job, chunks, signal }) {
  const { language, transcribedChunkCount: chunkIndex } = job;
  const chunk = await chunks.readChunk(chunkIndex);

  async function requestCloudPhrases() {
    const payload = { audioBase64: fromByteArray(chunk.adtsBytes), language };
    const requestId = getRequestId(job, chunkIndex);
    const { text } = await cloud.sendRequest({ feature: 'transcribe', payload, requestId, signal });
    return [{ text }];
  }

  const phrases = job.isCloud
    ? await requestCloudPhrases()
    : await transcriber.transcribeAudio({ m4aBytes: chunk.getM4aBytes(), language });
  return phrases.flatMap(({ text, startSec = 0, endSec = chunk.durationSec }) =>
    splitIntoSegments({ text, startSec: chunk.startSec + startSec, endSec: chunk.startSec + endSec }),
  );
}
