import { expect } from './fixtures';

export const getCard = (page, text = '') =>
  page.getByRole('img', { name: new RegExp(`^Recording: .*${text}`) });

export async function startRecording(app) {
  await app.tapButton('Insert');
  await app.tapButton('Record');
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
