import { expect } from './fixtures';

export const getCard = (page, text = '') =>
  page.getByRole('img', { name: new RegExp(`^Recording: .*${text}`) });

export async function startRecording(app) {
  await app.tapButton('Insert');
  await app.tapButton('Record');
}

/** The card appears before the recorder's bar leaves, which moves the page up. */
export async function stopRecording(app) {
  await app.tapButton('Stop recording');
  await expect(getCard(app.page)).toBeAttached();
  await expect(app.page.getByText('Saving the recording…')).toHaveCount(0);
}

/** Waits until the recorder's timer shows at least `minimumSec`, and resolves to what it shows. */
export async function waitForRecordedTime(page, minimumSec) {
  async function readTimerSec() {
    const [minutes, seconds] = (await page.getByRole('timer').textContent()).split(':').map(Number);
    return minutes * 60 + seconds;
  }
  await expect.poll(readTimerSec, { intervals: [200], timeout: 40_000 }).toBeGreaterThanOrEqual(minimumSec);
  return readTimerSec();
}

export async function tapPlayButton(app, card) {
  await app.tapOver(card, 0.1, 0.26);
}

export async function openCard(app, card) {
  await app.waitForOverlays();
  await app.tapOver(card, 0.5, 0.75);
}
