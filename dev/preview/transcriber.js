import { AppError } from '../../utils/AppError';
import { faults } from '../fakes/faults';
import { LECTURE_SENTENCES } from '../samples/lectureSentences';

const SENTENCE_DURATION_SEC = 3;

/** A browser has no offline recognizer for files. This decodes the audio and spreads sample sentences over it. */
export const transcriber = {
  supportsLanguage: async (language) => language.startsWith('en-'),

  async transcribeAudio({ m4aBytes }) {
    if (faults.getState().isTranscriberFailing)
      throw new AppError('speech-failed', 'isTranscriberFailing is on');
    const { duration } = await new OfflineAudioContext(1, 1, 16_000).decodeAudioData(m4aBytes.slice().buffer);
    return Array.from({ length: Math.ceil(duration / SENTENCE_DURATION_SEC) }, (_, index) => ({
      startSec: index * SENTENCE_DURATION_SEC,
      endSec: Math.min(duration, (index + 1) * SENTENCE_DURATION_SEC),
      text: LECTURE_SENTENCES[index % LECTURE_SENTENCES.length],
    }));
  },
};
