import { act, fireEvent, screen } from '@testing-library/react-native';

import { RETRY_DELAY_MS } from '../../../services/recording/createJobRunner';
import { deferNextCall, getModelMock, signInAs } from '../../../test/drivers/cloudDriver';
import { renderNewNotebook } from '../../../test/drivers/editorDriver';
import {
  captureAudio,
  renderRecording,
  startRecording,
  tapCard,
} from '../../../test/drivers/recordingScreenDriver';
import { advanceTime, pressButton } from '../../../test/drivers/renderApp';
import { AppError } from '../../../utils/AppError';

const getPlayerState = (app) => app.services.player.state.getState();

async function renderOpenRecording() {
  const app = await renderRecording();
  await tapCard(app, 'text');
  return app;
}

async function correctFirstLine(text) {
  await pressButton('Correct this line');
  fireEvent.changeText(screen.getByLabelText('Words at 0:01'), text);
  await pressButton('Save');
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

  test('a correction is saved in the transcript', async () => {
    const app = await renderOpenRecording();

    await correctFirstLine('The gradient changes sign.');

    expect(app.getItems('recording')[0].transcript).toBe(
      'The gradient changes sign. That makes it a maximum.',
    );
  });

  test('the corrected transcript is copied line by line', async () => {
    const app = await renderOpenRecording();
    await correctFirstLine('The gradient changes sign.');

    await pressButton('Copy transcript');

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

  test('consent names the length and the total cost', async () => {
    await renderWelshRecording('plus');

    await pressButton('Transcribe in the cloud');

    expect(screen.getByText(/^2:30 of audio/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send · 3 credits' })).toBeOnTheScreen();
  });

  test('progress shows with the transcript so far', async () => {
    const app = await renderWelshRecording('plus');
    getModelMock(app, 'transcribe').mockResolvedValueOnce({ text: 'Bore da.', durationSec: 60 });
    deferNextCall(app, 'transcribe');
    await pressButton('Transcribe in the cloud');

    await pressButton('Send · 3 credits');

    expect(screen.getByText(/^1 of 3 min done/)).toBeOnTheScreen();
    expect(screen.getByText('Bore da.')).toBeOnTheScreen();
  });

  describe('when the second minute times out', () => {
    async function transcribeUntilTimeout() {
      const app = await renderWelshRecording('plus');
      getModelMock(app, 'transcribe')
        .mockResolvedValueOnce({ text: 'Bore da.', durationSec: 60 })
        .mockRejectedValue(new AppError('request-timeout', 'the deadline passed'));
      await pressButton('Transcribe in the cloud');
      await pressButton('Send · 3 credits');
    }

    test('the status says that it is tried again', async () => {
      await transcribeUntilTimeout();

      expect(screen.getByText('1 of 3 min done. Trying again, at no extra cost.')).toBeOnTheScreen();
    });

    test('the failure says that the first minute was charged', async () => {
      jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
      await transcribeUntilTimeout();

      await advanceTime(3 * RETRY_DELAY_MS);

      expect(screen.getByText('Only the 1 min done used credits.')).toBeOnTheScreen();
    });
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
