import { createPlayer } from './createPlayer';
import { openRecorder } from './openRecorder';
import { openTranscriptionQueue } from './openTranscriptionQueue';

/** Resolves to `{recorder, player, transcriptionQueue}`. A new recording is transcribed on the device if it can be. */
export async function openRecordingServices(adapters, { store, library, media, account, cloud }) {
  const transcriptionQueue = await openTranscriptionQueue(adapters, { store, library, account, cloud });

  function transcribeOnDevice(recording) {
    transcriptionQueue
      .startOnDeviceJob(recording)
      .catch((error) => console.warn(`cannot start transcribing recording ${recording.id}`, error));
  }

  const recorder = await openRecorder(adapters, { store, library, media, onSaved: transcribeOnDevice });
  return { recorder, player: createPlayer(adapters, { recorder, store }), transcriptionQueue };
}
