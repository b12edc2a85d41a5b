import { getPlanCard, signInAs } from '../support/cloud';
import { test } from '../support/fixtures';

test('paywall and account', async ({ app, page, saveScreenshot }) => {
  await app.tapButton('Settings', 'tab');
  await saveScreenshot('account-signed-out');
  await getPlanCard(page).tap();
  await saveScreenshot('account-paywall');
  await app.runDevCommand('Purchases: pending');
  await app.tapButton('Subscribe to Pro');
  await page.getByText('Waiting for approval').waitFor();
  await saveScreenshot('account-paywall-pending');
  await app.runDevCommand('Purchases: normal');
  await app.tapButton('Start 7-day free trial');
  await app.getButton('Continue').waitFor();
  await saveScreenshot('account-paywall-success');
  await app.tapButton('Continue');
  await saveScreenshot('account-trial');

  await signInAs(app, 'plus');
  await getPlanCard(page).tap();
  await saveScreenshot('account-paywall-upgrade');
  await app.tapButton('Close');
  await app.runDevCommand('Use all credits');
  await app.tapButton('Signed in with Apple');
  await saveScreenshot('account-menu');
  await app.tapButton('Delete account');
  await saveScreenshot('account-delete');
});
