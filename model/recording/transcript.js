// A segment is `{startSec, endSec, text}`. A transcript's segments are in order of `startSec`.

const MAX_SEGMENT_LENGTH = 160;
const MIN_SEGMENT_LENGTH = 24;
/** A word with its trailing space or, in a script without spaces, a clause of at most 40 characters. */
const TOKEN_PATTERN = /\S[^\s。！？，、]{0,39}[\s。！？，、]*/gu;
const SENTENCE_END_PATTERN = /[.!?…。！？؟।]["”’)]*\s*$/u;

function splitSentences(text) {
  const sentences = [''];
  for (const token of text.match(TOKEN_PATTERN) ?? []) {
    const sentence = sentences.at(-1);
    const isComplete = sentence.length >= MIN_SEGMENT_LENGTH && SENTENCE_END_PATTERN.test(sentence);
    if (isComplete || sentence.length + token.length > MAX_SEGMENT_LENGTH) sentences.push(token);
    else sentences[sentences.length - 1] += token;
  }
  return sentences.filter(Boolean);
}

/** Splits a timed phrase into segments of about one sentence, which share its time by their lengths. */
export function splitIntoSegments({ startSec, endSec, text }) {
  const sentences = splitSentences(text);
  const secPerCharacter = (endSec - startSec) / sentences.join('').length;
  const getTimeSec = (offset) => Math.round((startSec + offset * secPerCharacter) * 100) / 100;
  let endOffset = 0;
  return sentences.map((sentence) => {
    const startOffset = endOffset;
    endOffset += sentence.length;
    return { startSec: getTimeSec(startOffset), endSec: getTimeSec(endOffset), text: sentence.trim() };
  });
}

/** Returns the `segments` and `transcript` fields of a recording, which always change together. */
export function getTranscriptFields(segments) {
  return { segments, transcript: segments.map((segment) => segment.text).join(' ') };
}

export const EMPTY_TRANSCRIPT_FIELDS = {
  ...getTranscriptFields([]),
  transcriptStatus: 'none',
  transcriptJobId: null,
  transcriptErrorCode: null,
  transcribedChunkCount: 0,
};

/** A player may report a position up to one audio frame before the one that it was sent to. */
export const SEEK_TOLERANCE_SEC = 0.1;

/** Returns the index of the last segment that has started at `positionSec`, or -1. */
export function findSegmentIndex(segments, positionSec) {
  return segments.findLastIndex((segment) => segment.startSec <= positionSec + SEEK_TOLERANCE_SEC);
}

export function isTranscriptPending({ transcriptStatus }) {
  return transcriptStatus === 'onDevice' || transcriptStatus === 'cloudPending';
}
