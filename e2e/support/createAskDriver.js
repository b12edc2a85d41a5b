import { fetchCreditsLeft, recordCloudRequests, signInAs } from './cloud';
import { closeSheet } from './proDriver';
import { openSample } from './prototypeDriver';

/** Signs `app` in as a new `planId` user, opens the calculus sample with the lasso active, and drives Ask. */
export async function createAskDriver(app, planId) {
  const { page } = app;
  await signInAs(app, planId);
  await openSample(app, 'Calculus, week 6');
  await app.tapButton('Select');
  const questionField = page.getByRole('textbox', { name: /question$/ });

  /** Draws a lasso through `[dx, dy]` offsets from the sticky note's top left corner, in fractions of its size. */
  async function drawLasso(offsets) {
    const sticky = page.getByRole('img', { name: /^Sticky note/ });
    await app.dragFinger(await Promise.all(offsets.map(([dx, dy]) => app.getPointIn(sticky, dx, dy))));
  }

  async function submitQuestion(question) {
    await questionField.fill(question);
    await app.tapButton('Ask');
  }

  return {
    requests: recordCloudRequests(page),
    questionField,
    drawLasso,
    submitQuestion,
    circleHandwriting: () =>
      drawLasso([
        [-1.45, 0],
        [-0.1, 0],
        [-0.1, 0.7],
        [-1.45, 0.7],
      ]),
    fetchCreditsLeft: () => fetchCreditsLeft(app),
    giveConsent: () => app.tapButton('Send · 1 credit'),

    closeOverlay: (name, overlayCount) => closeSheet(app, name, overlayCount),

    async openFunctionStudy() {
      await app.tapOver(page.getByRole('img', { name: /^Formula: f\(x\)/ }));
      await app.tapButton('Study');
    },
  };
}
