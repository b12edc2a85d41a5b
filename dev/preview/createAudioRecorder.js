import { createIndexedDbFileStore } from './createIndexedDbFileStore';
import { loadScript } from './loadScript';
import { AppError } from '../../utils/AppError';
import { createId } from '../../utils/createId';
import { withFullDiskFault } from '../fakes/withFullDiskFault';

const SAMPLE_RATE = 16_000;
const BUFFER_LENGTH = 2048;
let encoderLoading = null;

/** Browsers on Linux have no AAC encoder of their own. */
async function loadEncoder() {
  await loadScript('/mediabunny/mediabunny.js');
  await loadScript('/mediabunny/aac-encoder.js');
  globalThis.MediabunnyAacEncoder.registerAacEncoder();
}

/** Resolves to an encoder that passes each ADTS frame to `onFrame`. */
async function openEncoder(onFrame) {
  encoderLoading ??= loadEncoder();
  await encoderLoading;
  const { AdtsOutputFormat, AudioSample, AudioSampleSource, NullTarget, Output } = globalThis.Mediabunny;
  const output = new Output({ format: new AdtsOutputFormat({ onFrame }), target: new NullTarget() });
  const source = new AudioSampleSource({ codec: 'aac', bitrate: 32_000 });
  output.addAudioTrack(source);
  await output.start();
  return {
    addSamples(data, timestamp) {
      const sample = new AudioSample({
        data,
        timestamp,
        format: 'f32',
        numberOfChannels: 1,
        sampleRate: SAMPLE_RATE,
      });
      return source.add(sample).finally(() => sample.close());
    },
    finalize: () => output.finalize(),
  };
}

function openMicrophone() {
  return navigator.mediaDevices.getUserMedia({ audio: true }).catch((error) => {
    throw error.name === 'NotAllowedError' ? new AppError('microphone-denied', error.message) : error;
  });
}

function measureLevelDb(samples) {
  return 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
}

/** Records the browser's microphone as the phone does: ADTS, appended to a file frame by frame. */
export function createAudioRecorder() {
  const captureStore = withFullDiskFault(createIndexedDbFileStore('nibfolio-captures'));

  async function startCapture({ onEnd }) {
    const stream = await openMicrophone();
    const fileName = `recording-${createId()}.aac`;
    const status = { isRecording: true, elapsedSec: 0, levelDb: -Infinity };
    const unwrittenFrames = [];
    const encoder = await openEncoder((frame) => unwrittenFrames.push(frame));
    const writeFrames = () => captureStore.append(fileName, new Blob(unwrittenFrames.splice(0)));
    let encoding = Promise.resolve();

    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    const processor = context.createScriptProcessor(BUFFER_LENGTH, 1, 1);
    processor.onaudioprocess = ({ inputBuffer }) => {
      if (!status.isRecording) return;
      const samples = inputBuffer.getChannelData(0).slice();
      const timestamp = status.elapsedSec;
      status.elapsedSec += inputBuffer.duration;
      status.levelDb = measureLevelDb(samples);
      encoding = encoding.then(() => encoder.addSamples(samples, timestamp)).then(writeFrames);
      encoding.catch(onEnd);
    };
    context.createMediaStreamSource(stream).connect(processor).connect(context.destination);

    return {
      fileName,
      getStatus: () => ({ ...status }),
      pause: () => (status.isRecording = false),
      resume: () => (status.isRecording = true),
      async stop() {
        status.isRecording = false;
        stream.getTracks().forEach((track) => track.stop());
        await context.close();
        await encoding.then(encoder.finalize).then(writeFrames);
      },
    };
  }

  return { captureStore, startCapture };
}
