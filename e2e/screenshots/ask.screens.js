import { signInAs } from '../support/cloud';
import { createAskDriver } from '../support/createAskDriver';
import { test } from '../support/fixtures';
import { createStudyDriver } from '../support/pdf/createStudyDriver';

test('ask: a circled region', async ({ app, page, saveScreenshot }) => {
  const ask = await createAskDriver(app, 'plus');
  await ask.drawLasso([
    [-1.3, -2.2],
    [0, -2.25],
    [0.1, -1.95],
    [-1.3, -1.9],
  ]);
  await saveScreenshot('ask-part-of-item');
  await ask.circleHandwriting();
  await saveScreenshot('ask-selection');
  await app.tapButton('Ask');
  await saveScreenshot('ask-empty');
  await ask.submitQuestion('Why do these points matter?');
  await saveScreenshot('ask-consent');
  await ask.giveConsent();
  await page.getByTestId('ask-turn').waitFor();
  await saveScreenshot('ask-answer');
  await ask.submitQuestion('How can I check?');
  await ask.giveConsent();
  await app.getButton('Copy answer').nth(1).scrollIntoViewIfNeeded();
  await saveScreenshot('ask-follow-up');
});

test('ask: waiting and failures', async ({ app, page, saveScreenshot }) => {
  const ask = await createAskDriver(app, 'plus');
  await ask.circleHandwriting();
  await app.tapButton('Ask');
  await app.runDevCommand('OpenAI: stall');
  await ask.submitQuestion('Why do these points matter?');
  await ask.giveConsent();
  await saveScreenshot('ask-waiting');
  await app.tapButton('Cancel');

  await page.context().setOffline(true);
  await app.tapButton('Ask');
  await saveScreenshot('ask-offline');
  await page.context().setOffline(false);
  await app.runDevCommand('On-device assistant: unavailable');
  await app.tapButton('On this device', 'tab');
  await saveScreenshot('ask-device-unavailable');
  await app.runDevCommand('Use all credits');
  await app.tapButton('Use cloud');
  await saveScreenshot('ask-limit');
});

test('ask: Pro answers', async ({ app, page, saveScreenshot }) => {
  const ask = await createAskDriver(app, 'pro');
  await ask.openFunctionStudy();
  await app.getButton('Explain the steps').scrollIntoViewIfNeeded();
  await saveScreenshot('ask-explain-button');
  await app.tapButton('Explain the steps');
  await saveScreenshot('ask-explain-consent');
  await ask.giveConsent();
  await app.getButton('Show the steps', 'switch').scrollIntoViewIfNeeded();
  await saveScreenshot('ask-explain-steps');
  await ask.closeOverlay('Close');

  await app.tapButton('Ask');
  await app.tapButton('Search web', 'switch');
  await ask.submitQuestion('What is a critical point?');
  await ask.giveConsent();
  await page.getByTestId('ask-turn').waitFor();
  await saveScreenshot('ask-search');
});

test('ask: handwriting to LaTeX', async ({ app, saveScreenshot }) => {
  const ask = await createAskDriver(app, 'plus');
  await ask.circleHandwriting();
  await app.tapButton('LaTeX');
  await saveScreenshot('ask-latex');
  await app.tapButton('Convert');
  await ask.giveConsent();
  await app.tapButton('Replace the ink', 'tab');
  await saveScreenshot('ask-latex-check');
});

test('ask: PDF', async ({ app, page, saveScreenshot }) => {
  const study = createStudyDriver(app);
  await signInAs(app, 'plus');
  await study.openSample();
  await study.selectLines('When a little heat', 'its entropy changes by');
  await app.tapButton('Ask');
  await app.tapButton('Summarise');
  await app.tapButton('On this device', 'tab');
  await app.tapButton('Ask');
  await saveScreenshot('ask-pdf-device');
  await app.tapButton('Close');
  await study.waitForOverlays();

  await study.chooseAction('Ask about pages');
  await page.getByLabel('To page').fill('143');
  await saveScreenshot('ask-pdf-range');
  await app.tapButton('Continue');
  await app.tapButton('Explain');
  await app.tapButton('Ask');
  await saveScreenshot('ask-pdf-consent');
  await app.tapButton('Send · 1 credit');
  await app.getButton('p. 143', 'link').waitFor();
  await saveScreenshot('ask-pdf-answer');
});
