import { describeCloudError } from '../../components/cloud/describeCloudError';

const AUDIO_MESSAGES = {
  'audio-missing': 'The audio hasn’t reached this device yet. It arrives with sync.',
  'audio-unreadable': 'The audio file is damaged.',
  'recorder-busy': 'Stop recording to listen.',
};

const SPEECH_MESSAGES = {
  'language-not-installed': 'This device hasn’t downloaded the language yet. Try again on Wi-Fi.',
  'speech-denied': 'Speech recognition needs microphone access. Allow it in Settings.',
  'speech-failed': 'The audio is safe. Try again.',
  'speech-unavailable': 'Speech recognition is off. Turn on dictation in the system’s keyboard settings.',
  'rate-limited': 'There were too many attempts. Try again in 10 minutes.',
};

/** Shows a toast if `task`, a promise from the player or `shareAudio`, rejects. */
export function reportAudioFailure(overlays, task) {
  return task.catch((error) => {
    if (!AUDIO_MESSAGES[error.code]) console.warn('an audio task failed', error);
    overlays.showToast(AUDIO_MESSAGES[error.code] ?? 'Couldn’t open the audio. Try again.');
  });
}

/** Returns `{icon, title, message}` for a recording's `transcriptErrorCode`. */
export function describeTranscriptError(code, entitlement) {
  const message = AUDIO_MESSAGES[code] ?? SPEECH_MESSAGES[code];
  return message
    ? { title: 'Couldn’t transcribe', message }
    : describeCloudError({ code, details: {} }, entitlement);
}
