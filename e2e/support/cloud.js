import { FUNCTIONS_URL } from '../../dev/backendAddresses';
import { CLOUD_FEATURES } from '../../functions/contract/plans';

/** Signs `app` in to a new 'free', 'plus', 'pro' or 'trial' account, which no other test shares. */
export function signInAs(app, planId) {
  return app.runDevCommand(`Sign in as a new ${planId} user`);
}

/** Resolves to the credits left according to the server. */
export function fetchCreditsLeft({ page }) {
  return page.evaluate(async () => {
    const { account } = window.nibfolioDev.services;
    await account.refreshEntitlement();
    return account.getEntitlement().creditsLeft;
  });
}

/** Returns a list that receives `{feature, payload}` for each request that `page` makes to a paid callable. */
export function recordCloudRequests(page) {
  const requests = [];
  page.on('request', (request) => {
    const feature = request.url().replace(`${FUNCTIONS_URL}/`, '');
    if (feature in CLOUD_FEATURES) requests.push({ feature, payload: request.postDataJSON().data.payload });
  });
  return requests;
}

/** Returns the card at the top of Settings, whose name holds the plan, the credits left and the reset date. */
export function getPlanCard(page) {
  return page.getByRole('button', { name: /^Nibfolio (Free|Plus|Pro),/ });
}
