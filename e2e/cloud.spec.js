import { format } from 'date-fns/format';

import { getPlanCard, signInAs } from './support/cloud';
import { createAskDriver } from './support/createAskDriver';
import { expect, test } from './support/fixtures';

test('a user signs in, takes the trial once and deletes the account', async ({ app, page }) => {
  await app.tapButton('Settings', 'tab');

  await test.step('sign in and start the trial', async () => {
    await app.tapButton('Sign in with Apple');
    await expect(app.getButton('Signed in with Apple')).toBeEnabled();
    await getPlanCard(page).tap();
    await app.tapButton('Start 7-day free trial');
    await app.tapButton('Continue');
    await expect(getPlanCard(page)).toContainText('900 of 900 credits left');
  });

  await test.step('the session and the plan survive a restart', async () => {
    await app.restartApp();
    await app.tapButton('Settings', 'tab');
    await expect(getPlanCard(page)).toContainText('Trial · 7 days left');
  });

  await test.step('delete the account', async () => {
    await app.tapButton('Signed in with Apple');
    await app.tapButton('Delete account');
    await app.tapButton('Delete');
    await expect(app.getButton('Sign in with Apple')).toBeEnabled();
  });

  await test.step('a second trial is refused', async () => {
    await getPlanCard(page).tap();
    await app.tapButton('Start 7-day free trial');
    await expect(page.getByText('Trial already used')).toBeVisible();
  });
});

test('a user buys Plus and upgrades to Pro', async ({ app, page }) => {
  await signInAs(app, 'free');
  await app.tapButton('Settings', 'tab');
  await getPlanCard(page).tap();
  await app.tapButton('Plus, £4.99 a month', 'radio');

  await test.step('offline', async () => {
    await page.context().setOffline(true);
    await app.tapButton('Subscribe to Plus');
    await expect(page.getByText('No connection')).toBeVisible();
    await page.context().setOffline(false);
  });

  await test.step('a failed purchase, then a successful one', async () => {
    await app.runDevCommand('Purchases: failed');
    await app.tapButton('Subscribe to Plus');
    await expect(page.getByText('The App Store couldn’t finish that')).toBeVisible();
    await app.runDevCommand('Purchases: normal');
    await app.tapButton('Subscribe to Plus');
    await app.tapButton('Continue');
    await expect(getPlanCard(page)).toContainText('300 of 300 credits left · resets');
  });

  await test.step('an upgrade that waits for approval', async () => {
    await app.runDevCommand('Purchases: pending');
    await getPlanCard(page).tap();
    await app.tapButton('Upgrade to Pro');
    await expect(page.getByText('Waiting for approval')).toBeVisible();
    await app.runDevCommand('Approve the pending purchase');
    await app.tapButton('Continue');
    await expect(getPlanCard(page)).toContainText('900 of 900 credits left');
  });
});

test('a user restores a purchase, which then renews and expires', async ({ app, page }) => {
  await signInAs(app, 'free');
  await app.runDevCommand('Add a Pro purchase to restore');
  await app.tapButton('Settings', 'tab');

  await test.step('restore', async () => {
    await getPlanCard(page).tap();
    await app.tapButton('Restore purchases');
    await app.tapButton('Continue');
    await expect(getPlanCard(page)).toContainText('Nibfolio Pro');
  });

  await test.step('a renewal resets the credits', async () => {
    await app.runDevCommand('Use all credits');
    await expect(getPlanCard(page)).toHaveAccessibleName(/, 0 of 900 credits left/);
    await app.runDevCommand('Renew the subscription');
    await expect(getPlanCard(page)).toContainText('900 of 900 credits left');
  });

  await test.step('an expiry ends the plan', async () => {
    await app.runDevCommand('Expire the subscription');
    await expect(getPlanCard(page)).toContainText('Nibfolio Free');
  });
});

test('acceptance check 7: Ask opens the paywall for a free user and sends nothing', async ({ app, page }) => {
  const ask = await createAskDriver(app, 'free');

  await ask.circleHandwriting();
  await app.tapButton('Ask');

  await expect(page.getByRole('heading', { name: /^Circle anything/ })).toBeVisible();
  await ask.closeOverlay('Close');
  expect(ask.requests).toEqual([]);
});

test('acceptance check 8: nothing is sent or charged until a Plus user consents', async ({ app, page }) => {
  const ask = await createAskDriver(app, 'plus');
  await ask.circleHandwriting();
  await app.tapButton('Ask');

  await test.step('declining makes no request', async () => {
    const postedUrls = [];
    page.on('request', (request) => request.method() === 'POST' && postedUrls.push(request.url()));
    await ask.submitQuestion('Why do these points matter?');
    await expect(page.getByText('“Why do these points matter?”')).toBeVisible();
    await ask.closeOverlay('Don’t send', 1);
    expect(postedUrls).toEqual([]);
    expect(await ask.fetchCreditsLeft()).toBe(300);
  });

  await test.step('agreeing makes one, for one credit', async () => {
    await app.tapButton('Ask');
    await ask.giveConsent();
    await expect(page.getByTestId('ask-turn').getByRole('img', { name: 'x = -1' })).toBeVisible();
    expect(ask.requests).toMatchObject([
      { feature: 'ask', payload: { text: '', images: [{ mimeType: 'image/png' }] } },
    ]);
    expect(await ask.fetchCreditsLeft()).toBe(299);
  });
});

test('acceptance check 10: at the limit, Ask is disabled and shows the reset date', async ({ app, page }) => {
  const ask = await createAskDriver(app, 'plus');
  await app.runDevCommand('Use all credits');
  const periodEnd = await page.evaluate(() => window.nibfolioDev.services.account.getEntitlement().periodEnd);

  await app.tapOver(page.getByRole('img', { name: /^Sticky note/ }));
  await app.tapButton('Ask');
  await ask.questionField.fill('What should I check?');

  await expect(app.getButton('Ask')).toBeDisabled();
  await expect(
    page.getByText(`No credits left. Credits reset on ${format(periodEnd, 'd MMMM')}.`),
  ).toBeVisible();

  await test.step('the on-device assistant still answers', async () => {
    await app.tapButton('On this device', 'tab');
    await app.tapButton('Ask');
    await expect(page.getByTestId('ask-turn')).toContainText('Check the sign');
    expect(ask.requests).toEqual([]);
  });
});

test('a question survives being offline and a timeout, and is charged once', async ({ app, page }) => {
  const ask = await createAskDriver(app, 'plus');
  await ask.circleHandwriting();
  await app.tapButton('Ask');

  await test.step('offline', async () => {
    await page.context().setOffline(true);
    await ask.submitQuestion('Why do these points matter?');
    await expect(page.getByText('No connection')).toBeVisible();
    expect(ask.requests).toEqual([]);
    await page.context().setOffline(false);
  });

  await test.step('a timeout', async () => {
    await app.runDevCommand('OpenAI: timeout');
    await app.tapButton('Retry');
    await ask.giveConsent();
    await expect(page.getByText('That took too long')).toBeVisible();
    expect(await ask.fetchCreditsLeft()).toBe(300);
  });

  await test.step('a retry', async () => {
    await app.runDevCommand('OpenAI: normal');
    await app.tapButton('Retry');
    await ask.giveConsent();
    await expect(page.getByTestId('ask-turn')).toContainText('critical points');
    expect(await ask.fetchCreditsLeft()).toBe(299);
  });
});
