import { act, screen } from '@testing-library/react-native';

import { renderNewNotebook } from '../../../test/drivers/editorDriver';
import {
  captureAudio,
  renderRecording,
  startRecording,
  tapCard,
} from '../../../test/drivers/recordingScreenDriver';
import { advanceTime, pressButton } from '../../../test/drivers/renderApp';
import { AppError } from '../../../utils/AppError';
import { UNWRITTEN_INK_OPACITY } from '../followPlayback';

describe('recording', () => {
  test('the timer runs on after leaving the notebook', async () => {
    const app = await renderNewNotebook('canvas');
    await startRecording();

    await pressButton('Back');
    await captureAudio(app, 65);

    expect(screen.getByRole('timer')).toHaveTextContent('1:05');
  });

  test.each([
    [['Pause recording'], false],
    [['Pause recording', 'Resume recording'], true],
  ])('after pressing %j, isRecording of the microphone is %s', async (buttonNames, expected) => {
    const { adapters } = await renderNewNotebook('canvas');
    await startRecording();

    for (const name of buttonNames) await pressButton(name);

    expect(adapters.audioRecorder.capture.getStatus().isRecording).toBe(expected);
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
