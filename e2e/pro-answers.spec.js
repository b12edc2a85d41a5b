import { createAskDriver } from './support/createAskDriver';
import { expect, test } from './support/fixtures';

test('a Pro user searches the web', async ({ app, page }) => {
  const ask = await createAskDriver(app, 'pro');
  await ask.circleHandwriting();
  await app.tapButton('Ask');
  await app.tapButton('Search web', 'switch');

  await test.step('a busy provider costs nothing', async () => {
    await app.runDevCommand('OpenAI: 429');
    await ask.submitQuestion('What is a critical point?');
    await ask.giveConsent();
    await expect(page.getByText('The AI service is busy')).toBeVisible();
    expect(await ask.fetchCreditsLeft()).toBe(900);
  });

  await test.step('the citations match the source list', async () => {
    await app.runDevCommand('OpenAI: normal');
    await app.tapButton('Retry');
    await ask.giveConsent();
    await expect(page.getByTestId('ask-turn').getByRole('link')).toHaveText([
      '[1]',
      '[2]',
      /^1Sample source: Critical pointsexample\.org/,
      /^2Sample source: The first derivative testmaths\.example\.com/,
    ]);
  });

  await test.step('an answer without sources says so', async () => {
    await app.runDevCommand('OpenAI: no sources');
    await ask.submitQuestion('Who named them?');
    await ask.giveConsent();
    await expect(page.getByTestId('ask-turn').last()).toContainText('No sources found');
    expect(ask.requests.map(({ feature }) => feature)).toEqual(['search', 'search', 'search']);
  });
});

test('a Pro user has a function study explained, and rereads it offline', async ({ app, page }) => {
  const ask = await createAskDriver(app, 'pro');
  const rootsRow = page.getByTestId('study-row-roots');
  await ask.openFunctionStudy();

  await test.step('an unusable reply costs nothing', async () => {
    await app.runDevCommand('OpenAI: malformed');
    await app.tapButton('Explain the steps');
    await ask.giveConsent();
    await expect(page.getByText('The answer wasn’t usable')).toBeVisible();
    expect(await ask.fetchCreditsLeft()).toBe(900);
  });

  await test.step("typeset steps appear under the device's value", async () => {
    await app.runDevCommand('OpenAI: normal');
    await app.tapButton('Retry');
    await ask.giveConsent();
    await expect(rootsRow.getByRole('img', { name: 'f(x) = 0' })).toBeVisible();
    await expect(rootsRow.getByLabel('Roots: −√3, 0, √3')).toBeVisible();
  });

  await test.step('after a restart, rereading needs no connection', async () => {
    await app.restartApp();
    await app.openNotebook('Calculus, week 6');
    await app.tapButton('Select');
    await page.context().setOffline(true);
    await ask.openFunctionStudy();
    await expect(rootsRow).toContainText('Factorise');
    expect(ask.requests).toHaveLength(2);
  });
});
