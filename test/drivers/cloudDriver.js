import { act } from '@testing-library/react-native';

import { AppError } from '../../utils/AppError';
import { deferMockCall } from '../deferMockCall';

// `app` is `{services, adapters}`, as `renderApp` returns it.

/** Signs `app` in as a 'free', 'plus', 'pro' or 'trial' user, and forgets the calls that took. */
export async function signInAs(
  { services: { account }, adapters: { firebase } },
  planId,
  { creditsLeft } = {},
) {
  await act(async () => {
    await account.signIn();
    if (planId === 'trial') await account.startTrial();
    else if (planId !== 'free') await account.purchasePlan(planId);
    if (creditsLeft !== undefined) firebase.server.setCreditsLeft(creditsLeft);
    await account.refreshEntitlement();
  });
  firebase.callFunction.mockClear();
}

/** Returns the `jest.fn` that answers `feature` in place of OpenAI. Its first argument is the payload. */
export function getModelMock(app, feature) {
  return app.adapters.firebase.server.assistant[feature];
}

/** Makes the next call of `feature` fail with the server's error `code`. */
export function failNextCall(app, feature, code) {
  getModelMock(app, feature).mockRejectedValueOnce(new AppError(code, `${feature} failed in a test`));
}

/** Makes the next call of `feature` wait. Returns the function that lets it finish. */
export function deferNextCall(app, feature) {
  return deferMockCall(getModelMock(app, feature));
}
