import { renderNewNotebook } from './editorDriver';
import { advanceTime, pressButton } from './renderApp';

const CARD_OFFSETS = { button: [35, 35], waveformCenter: [166, 35], text: [100, 100] };

export async function startRecording() {
  await pressButton('Insert');
  await pressButton('Record');
}

export async function captureAudio(app, durationSec) {
  await app.adapters.audioRecorder.captureAudio(durationSec);
  await advanceTime(100);
}

export function tapCard(app, partName) {
  const [{ bounds }] = app.getItems('recording');
  const [dx, dy] = CARD_OFFSETS[partName];
  return app.dragPointer([[bounds.x + dx, bounds.y + dy]]);
}

/** Records 50 s, with a stroke along y = 60 at 10 s and another along y = 120 at 30 s. */
export async function renderRecording() {
  const app = await renderNewNotebook('canvas');
  await startRecording();
  await captureAudio(app, 10);
  await app.dragPointer([
    [40, 60],
    [140, 60],
  ]);
  await captureAudio(app, 20);
  await app.dragPointer([
    [40, 120],
    [140, 120],
  ]);
  await captureAudio(app, 20);
  await pressButton('Stop recording');
  return app;
}
