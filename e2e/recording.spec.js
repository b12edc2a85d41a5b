import { recordCloudRequests, signInAs } from './support/cloud';
import { expect, test } from './support/fixtures';
import { LAUNCH_OPTIONS } from './support/launchOptions';
import {
  getCard,
  openCard,
  startRecording,
  stopRecording,
  tapPlayButton,
  waitForRecordedTime,
} from './support/recording';
import { LECTURE_SENTENCES } from '../dev/samples/lectureSentences';

test.use({ launchOptions: LAUNCH_OPTIONS });

const readPlaybackSec = (page) => page.locator('audio').evaluate((audio) => audio.currentTime);
const readUsedCredits = (page) =>
  page.evaluate(() => window.nibfolioDev.services.account.getEntitlement().cloudUsed);

/** Decodes the file in the player. Chromium's fake microphone beeps, so the peak is far above silence. */
function decodePlayedAudio(page) {
  return page.locator('audio').evaluate(async ({ src }) => {
    const bytes = await (await fetch(src)).arrayBuffer();
    const buffer = await new OfflineAudioContext(1, 1, 16_000).decodeAudioData(bytes);
    return {
      durationSec: buffer.duration,
      peak: buffer.getChannelData(0).reduce((peak, sample) => Math.max(peak, sample)),
    };
  });
}

test.describe('with the microphone allowed', () => {
  test.use({ permissions: ['microphone'] });

  test('a student records with notes, gets an on-device transcript and listens back', async ({
    app,
    page,
  }) => {
    const cloudRequests = recordCloudRequests(page);
    await app.createNotebook('canvas');

    await test.step('record, write, pause and resume', async () => {
      await startRecording(app);
      await waitForRecordedTime(page, 2);
      await expect(page.getByRole('progressbar', { name: 'Sound level' })).not.toHaveAttribute(
        'aria-valuenow',
        '0',
      );
      await app.tapButton('Pause recording');
      await app.dragFinger(
        await app.getEditorPoints([
          [0, -240],
          [0, -200],
          [0, -140],
        ]),
      );
      await app.tapButton('Resume recording');
      await waitForRecordedTime(page, (await waitForRecordedTime(page, 0)) + 2);
      await stopRecording(app);
      await expect(getCard(page, LECTURE_SENTENCES[0])).toBeAttached();
    });

    await test.step('the audio is real and plays', async () => {
      await tapPlayButton(app, getCard(page));
      await expect.poll(() => readPlaybackSec(page)).toBeGreaterThan(0.3);
      const [recording] = await app.readRecords('recording');
      const { durationSec, peak } = await decodePlayedAudio(page);
      expect(Math.abs(durationSec - recording.durationSec)).toBeLessThan(0.7);
      expect(peak).toBeGreaterThan(0.02);
      await app.getButton('Play').waitFor();
    });

    await test.step('a tap on the ink seeks to when it was written', async () => {
      await page
        .locator('audio')
        .evaluate((audio) => (audio.onseeking = () => (audio.dataset.seekSec = audio.currentTime)));
      const [{ x, y }] = await app.getEditorPoints([[0, -210]]);
      await page.touchscreen.tap(x, y);
      const [{ timeAnchors }] = await app.readRecords('recording');
      const [{ createdAt }] = await app.readRecords('stroke');
      const pauseSec = timeAnchors.find(({ startedAt }) => startedAt > createdAt).startSec;
      const seekSec = Number(await page.locator('audio[data-seek-sec]').getAttribute('data-seek-sec'));
      expect(Math.abs(seekSec - pauseSec)).toBeLessThan(1);
    });

    await test.step('scrubbing moves the transcript, and a correction survives a restart', async () => {
      await app.getButton('Play').waitFor();
      await app.tapButton('Transcript');
      await page.getByRole('slider', { name: 'Playback position' }).tap({ position: { x: 4, y: 20 } });
      await expect.poll(() => readPlaybackSec(page)).toBeLessThan(1);
      await app.tapButton('Correct this line');
      await page.getByRole('textbox', { name: 'Words at 0:00' }).fill('Today: one spike.');
      await app.tapButton('Save');
      await app.restartApp();
      expect((await app.readRecords('recording'))[0].transcript).toContain(
        `Today: one spike. ${LECTURE_SENTENCES[1]}`,
      );
    });

    expect(cloudRequests).toEqual([]);
  });

  test('a recording continues in the Library and is recovered after a kill', async ({ app, page }) => {
    await app.createNotebook('canvas');
    await startRecording(app);
    await waitForRecordedTime(page, 1);
    await app.tapButton('Back');
    const recordedSec = await waitForRecordedTime(page, 4);

    await app.restartApp();
    await expect(page.getByText('Recording recovered')).toBeVisible();
    await app.tapButton('Show');
    await app.tapButton('Open');
    await app.tapButton('Play');

    expect((await decodePlayedAudio(page)).durationSec).toBeGreaterThan(recordedSec - 2);
  });

  test('Welsh needs Plus and consent, and waits for a connection', async ({ app, page, context }) => {
    const cloudRequests = recordCloudRequests(page);
    await app.createNotebook('canvas');
    await startRecording(app);
    await page.getByRole('button', { name: /^Language: / }).tap();
    await app.tapButton('Welsh');
    await waitForRecordedTime(page, 2);
    await stopRecording(app);
    await openCard(app, getCard(page, 'No transcript yet'));

    await test.step('a free user meets the paywall', async () => {
      await app.tapButton('Transcribe in the cloud');
      await expect(app.getButton('Restore purchases')).toBeVisible();
      await app.tapButton('Close');
    });

    await test.step('declining sends nothing', async () => {
      await signInAs(app, 'plus');
      await app.tapButton('Transcribe in the cloud');
      await app.tapButton('Don’t send');
      await expect(app.getButton('Transcribe in the cloud')).toBeVisible();
      expect(cloudRequests).toEqual([]);
    });

    await test.step('offline, the job waits', async () => {
      await context.setOffline(true);
      await app.tapButton('Transcribe in the cloud');
      await app.tapButton('Send · 1 credit');
      await expect(page.getByText('Waiting for a connection')).toBeVisible();
      expect(await app.readRecords('recording')).toMatchObject([{ transcriptStatus: 'cloudPending' }]);
    });

    await test.step('on reconnect, it is sent and charged once', async () => {
      await context.setOffline(false);
      await expect.poll(() => app.readRecords('recording')).toMatchObject([{ transcriptStatus: 'done' }]);
      await expect(app.getButton('Copy transcript')).toBeVisible();
      expect(cloudRequests).toMatchObject([{ feature: 'transcribe', payload: { language: 'cy-GB' } }]);
      expect(await readUsedCredits(page)).toBe(1);
    });
  });
});

test('a denied microphone is explained', async ({ app, page, context }) => {
  // Granting another permission denies all the rest.
  await context.grantPermissions(['camera']);
  await app.createNotebook('canvas');

  await startRecording(app);

  await expect(page.getByText('Allow the microphone')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
});
