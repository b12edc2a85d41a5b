import { act, fireEvent, screen } from '@testing-library/react-native';

import { deferNextCall, getModelMock, signInAs } from '../../../test/cloudDriver';
import { renderNewNotebook } from '../../../test/editorDriver';
import { advanceTime, pressButton } from '../../../test/renderApp';
import { AppError } from '../../../utils/AppError';
import { UNWRITTEN_INK_OPACITY } from '../followPlayback';

const CARD_OFFSETS = { button: [35, 35], waveformCenter: [166, 35], text: [100, 100] };
const getPlayerState = (app) => app.services.player.state.getState();

async function startRecording() {
  await pressButton('Insert');
  await pressButton('Record');
}

async function captureAudio(app, durationSec) {
  await app.adapters.audioRecorder.captureAudio(durationSec);
  await advanceTime(100);
}

function tapCard(app, partName) {
  const [{ bounds }] = app.getItems('recording');
  const [dx, dy] = CARD_OFFSETS[partName];
  return app.dragPointer([[bounds.x + dx, bounds.y + dy]]);
}

/** Records 50 s, with a stroke along y = 60 at 10 s and another along y = 120 at 30 s. */
async function renderRecording() {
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

async function renderOpenRecording() {
  const app = await renderRecording();
  await tapCard(app, 'text');
  return app;
}

/** Opens 2:30 of Welsh, which the device cannot transcribe. */
async function renderWelshRecording(planId, accountOptions) {
  const app = await renderNewNotebook('canvas');
  await signInAs(app, planId, accountOptions);
  await startRecording();
  await pressButton(/^Language: /);
  await pressButton('Welsh');
  await captureAudio(app, 150);
  await pressButton('Stop recording');
  await tapCard(app, 'text');
  return app;
}

describe('recording', () => {
  test('the timer runs on after leaving the notebook', async () => {
    const app = await renderNewNotebook('canvas');
    await startRecording();

    await pressButton('Back');
    await captureAudio(app, 65);

    expect(screen.getByRole('timer')).toHaveTextContent('1:05');
  });

  test('pausing and resuming control the microphone', async () => {
    const { adapters } = await renderNewNotebook('canvas');
    await startRecording();

    await pressButton('Pause recording');
    expect(adapters.audioRecorder.capture.getStatus().isRecording).toBe(false);
    await pressButton('Resume recording');
    expect(adapters.audioRecorder.capture.getStatus().isRecording).toBe(true);
  });

  test('a denied microphone offers the system settings', async () => {
    const { adapters } = await renderNewNotebook('canvas');
    adapters.audioRecorder.startCapture.mockRejectedValueOnce(new AppError('microphone-denied', 'denied'));

    await startRecording();
    await pressButton('Open Settings');

    expect(adapters.linking.openSystemSettings).toHaveBeenCalled();
  });

  test('nothing plays while recording', async () => {
    const app = await renderRecording();
    await startRecording();

    await tapCard(app, 'button');

    expect(screen.getByText('Stop recording to listen.')).toBeOnTheScreen();
    expect(app.adapters.audioPlayer.openAudio).not.toHaveBeenCalled();
  });
});

describe('on the page', () => {
  test('a tap on the waveform plays from there', async () => {
    const app = await renderRecording();

    await tapCard(app, 'waveformCenter');

    expect(app.adapters.audioPlayer.handle.seekTo).toHaveBeenCalledWith(25);
    expect(app.adapters.audioPlayer.handle.play).toHaveBeenCalled();
  });

  test('ink that playback has not reached is dimmed until the player closes', async () => {
    const app = await renderRecording();
    const dimItems = jest.spyOn(app.editor.layers, 'dimItems');
    await tapCard(app, 'button');

    act(() => app.adapters.audioPlayer.handle.onStatus({ positionSec: 20, isPlaying: true }));
    expect(dimItems).toHaveBeenLastCalledWith([app.getItems('stroke')[1].id], UNWRITTEN_INK_OPACITY);
    await pressButton('Close player');
    expect(dimItems).toHaveBeenLastCalledWith([]);
  });

  test('during playback, a tap on ink seeks to when it was written and draws nothing', async () => {
    const app = await renderRecording();
    await tapCard(app, 'button');

    await app.dragPointer([[90, 120]]);

    expect(app.adapters.audioPlayer.handle.seekTo).toHaveBeenLastCalledWith(30);
    expect(app.getItems('stroke')).toHaveLength(2);
  });

  test('without playback, a tap on ink draws a dot', async () => {
    const app = await renderRecording();

    await app.dragPointer([[90, 120]]);

    expect(app.getItems('stroke')).toHaveLength(3);
  });

  test('a target with timeSec seeks there without playing', async () => {
    const app = await renderRecording();
    const [{ id, pageId, notebookId }] = app.getItems('recording');

    act(() =>
      app.editor.navigation.navigate('Notebook', {
        notebookId,
        target: { surfaceId: pageId, itemId: id, timeSec: 20 },
      }),
    );
    await advanceTime();

    expect(app.adapters.audioPlayer.handle.seekTo).toHaveBeenCalledWith(20);
    expect(app.adapters.audioPlayer.handle.play).not.toHaveBeenCalled();
  });

  test('leaving the notebook ends playback', async () => {
    const app = await renderRecording();
    await tapCard(app, 'button');

    await pressButton('Back');

    expect(app.adapters.audioPlayer.handle.close).toHaveBeenCalled();
  });

  test('audio that has not synced yet says so', async () => {
    const app = await renderRecording();
    await app.adapters.fileStore.remove(app.getItems('recording')[0].audioUri);

    await tapCard(app, 'button');

    expect(screen.getByText(/hasn’t reached this device yet/)).toBeOnTheScreen();
  });
});

describe('the sheet', () => {
  test('skipping moves by 15 s and stops at the start', async () => {
    const app = await renderOpenRecording();

    for (const direction of ['Forward', 'Back', 'Back']) await pressButton(`${direction} 15 seconds`);

    expect(app.adapters.audioPlayer.handle.seekTo.mock.calls).toEqual([[15], [0], [0]]);
  });

  test('a speed chosen before playing applies', async () => {
    const app = await renderOpenRecording();

    await pressButton('Speed, 1×');
    await pressButton('Play');

    expect(app.adapters.audioPlayer.handle.setRate).toHaveBeenLastCalledWith(1.25);
  });

  test('the transcript follows playback', async () => {
    const app = await renderOpenRecording();
    await pressButton('Play');

    act(() => app.adapters.audioPlayer.handle.onStatus({ positionSec: 21, isPlaying: true }));

    expect(screen.getByRole('button', { name: '0:20, That makes it a maximum.' })).toBeSelected();
  });

  test('a tap on a line plays from it', async () => {
    const app = await renderOpenRecording();

    await pressButton('0:20, That makes it a maximum.');

    expect(getPlayerState(app)).toMatchObject({ positionSec: 20, isPlaying: true });
  });

  test('a correction is saved and copied', async () => {
    const app = await renderOpenRecording();
    await pressButton('Correct this line');
    fireEvent.changeText(screen.getByLabelText('Words at 0:01'), 'The gradient changes sign.');

    await pressButton('Save');
    await pressButton('Copy transcript');

    expect(app.getItems('recording')[0].transcript).toBe(
      'The gradient changes sign. That makes it a maximum.',
    );
    expect(app.adapters.clipboard.copyText).toHaveBeenCalledWith(
      'The gradient changes sign.\nThat makes it a maximum.',
    );
  });

  test('the audio is shared under its new name', async () => {
    const { adapters, getItems } = await renderOpenRecording();
    await pressButton('Recording options');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Week 6/7');
    await pressButton('Save');

    await pressButton('Recording options');
    await pressButton('Share audio');

    const [[{ uri, fileName }]] = adapters.sharing.shareFile.mock.calls;
    expect(fileName).toBe('Week 67.m4a');
    expect(await adapters.cacheStore.readBytes(uri.replace('memory:///', ''))).toEqual(
      await adapters.fileStore.readBytes(getItems('recording')[0].audioUri),
    );
  });

  test('deleting can be undone', async () => {
    const app = await renderOpenRecording();
    await pressButton('Recording options');
    await pressButton('Delete');
    expect(app.getItems('recording')).toEqual([]);

    fireEvent.press(screen.getByText('Undo'));

    expect(app.getItems('recording')).toMatchObject([{ transcriptStatus: 'done' }]);
  });

  test('a failed transcription offers Retry', async () => {
    const app = await renderNewNotebook('canvas');
    app.adapters.transcriber.transcribeAudio.mockRejectedValueOnce(new AppError('speech-failed', 'failed'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await startRecording();
    await captureAudio(app, 30);
    await pressButton('Stop recording');
    await tapCard(app, 'text');

    await pressButton('Retry');

    expect(screen.getByText('That makes it a maximum.')).toBeOnTheScreen();
  });
});

describe('cloud transcription', () => {
  test('a free user meets the paywall, and nothing is sent', async () => {
    const app = await renderWelshRecording('free');

    await pressButton('Transcribe in the cloud');

    expect(screen.getByText('Restore purchases')).toBeOnTheScreen();
    expect(app.adapters.firebase.callFunction).not.toHaveBeenCalledWith('transcribe', expect.anything());
  });

  test('nothing is sent after consent is declined', async () => {
    const app = await renderWelshRecording('plus');
    await pressButton('Transcribe in the cloud');

    await pressButton('Don’t send');
    await advanceTime(1000);

    expect(app.adapters.firebase.callFunction).not.toHaveBeenCalled();
    expect(app.services.transcriptionQueue.state.getState().jobs).toEqual([]);
  });

  test('consent names the length and total cost, and then progress shows', async () => {
    const app = await renderWelshRecording('plus');
    getModelMock(app, 'transcribe').mockResolvedValueOnce({ text: 'Bore da.', durationSec: 60 });
    deferNextCall(app, 'transcribe');
    await pressButton('Transcribe in the cloud');
    expect(screen.getByText(/^2:30 of audio/)).toBeOnTheScreen();

    await pressButton('Send · 3 credits');

    expect(screen.getByText(/^1 of 3 min done/)).toBeOnTheScreen();
    expect(screen.getByText('Bore da.')).toBeOnTheScreen();
  });

  test('when credits run out, the transcript so far stays, with the reset date', async () => {
    await renderWelshRecording('plus', { creditsLeft: 1 });
    await pressButton('Transcribe in the cloud');

    await pressButton('Send · 3 credits');

    expect(screen.getByText('Sample transcript.')).toBeOnTheScreen();
    expect(screen.getByText(/^No credits left. Credits reset on \d+ February.$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  });
});
