import { signInAs } from '../support/cloud';
import { test } from '../support/fixtures';
import { LAUNCH_OPTIONS } from '../support/launchOptions';
import { createStudyDriver } from '../support/pdf/createStudyDriver';
import { getCard, openCard, startRecording, waitForRecordedTime } from '../support/recording';

test.use({ launchOptions: LAUNCH_OPTIONS });

test.use({ permissions: ['microphone'] });

async function openLecture(app) {
  await app.runDevCommand('Add Neurons, lecture 4');
  await app.openNotebook('Neurons, lecture 4');
}

test('recording and playback', async ({ app, page, saveScreenshot }) => {
  await openLecture(app);
  const { x, y } = await app.getPointIn(getCard(page, 'Lecture 4'), 0.5, 0.26);
  await page.touchscreen.tap(x, y);
  await saveScreenshot('recording-playback');
  await app.tapButton('Transcript');
  await saveScreenshot('recording-transcript');
  await app.tapButton('Recording options');
  await saveScreenshot('recording-options');
  await app.tapButton('Close');
  await app.tapButton('Correct this line');
  await saveScreenshot('recording-correction');
  await app.tapButton('Cancel');
  await app.tapButton('Close');

  await startRecording(app);
  await waitForRecordedTime(page, 2);
  await saveScreenshot('recording-active');
  await app.tapButton('Pause recording');
  await app.tapButton('Back');
  await saveScreenshot('recording-paused');
  await page.getByRole('button', { name: /^Language: / }).tap();
  await saveScreenshot('recording-language');
  await app.tapButton('Close');
  await app.runDevCommand('Fill the disk');
  await app.tapButton('Stop recording');
  await saveScreenshot('recording-unsaved');
});

test('cloud transcription', async ({ app, page, context, saveScreenshot }) => {
  await openLecture(app);
  await openCard(app, getCard(page, 'Welsh'));
  await saveScreenshot('recording-cloud-offer');
  await signInAs(app, 'plus');
  await app.runDevCommand('Leave 1 credit');
  await context.setOffline(true);
  await app.tapButton('Transcribe in the cloud');
  await saveScreenshot('recording-cloud-consent');
  await app.tapButton('Send · 3 credits');
  await saveScreenshot('recording-cloud-offline');
  await context.setOffline(false);
  await page.getByText('Not enough credits').waitFor();
  await saveScreenshot('recording-cloud-no-credits');
});

test('recording beside a PDF', async ({ app, page, saveScreenshot }) => {
  const study = createStudyDriver(app);
  await study.openSample();
  await study.showPane('Page');
  await startRecording(app);
  await waitForRecordedTime(page, 2);
  await saveScreenshot('recording-study');
  await app.runDevCommand('Fail on-device transcription');
  await app.tapButton('Stop recording');
  await app.tapButton('Show');
  await getCard(page, 'Transcription stopped').waitFor();
  await saveScreenshot('recording-study-saved');
  await openCard(app, getCard(page));
  await saveScreenshot('recording-failed');
});
