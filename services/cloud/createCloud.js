import { createCancellationQueue } from './createCancellationQueue';
import { parsePayload } from '../../functions/contract/payloads';
import { FEATURES } from '../../functions/contract/plans';
import { parseReply } from '../../functions/contract/replies';
import { AppError } from '../../utils/AppError';
import { assertNotAborted } from '../../utils/assertNotAborted';
import { createId } from '../../utils/createId';

function validatePayload(feature, input) {
  const { payload, failure } = parsePayload(feature, input);
  if (failure) throw new AppError(...failure);
  return payload;
}

/** The one path by which content leaves the device. docs/cloud.md describes payloads, replies and errors. */
export function createCloud({ account, firebase, network }) {
  const cancellations = createCancellationQueue({ account, firebase, network });

  function callUntilAborted(feature, data, signal) {
    assertNotAborted(signal, 'request-cancelled');
    cancellations.dropCancellations(data.requestId);
    return new Promise((resolve, reject) => {
      const handleAbort = () =>
        reject(new AppError('request-cancelled', `attempt ${data.attemptId} was aborted`));
      signal?.addEventListener('abort', handleAbort);
      firebase
        .callFunction(feature, data)
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', handleAbort));
    }).catch((error) => {
      if (['request-cancelled', 'request-timeout', 'no-connection'].includes(error.code))
        cancellations.cancelAttempt(data);
      throw error;
    });
  }

  /**
   * Sends `payload` and resolves to the validated reply. It asks nothing, so the caller must already have the
   * user's consent. Sending the same `requestId` again after a failure is not charged twice.
   */
  async function sendRequest({ feature, payload, requestId, signal }) {
    const data = { requestId, attemptId: createId(), payload };
    const result = await account.callServer(() => callUntilAborted(feature, data, signal));
    cancellations.resendCancellations();
    const reply = parseReply(feature, payload, result.reply);
    if (!reply) throw new AppError('reply-rejected', `the reply does not match the schema of ${feature}`);
    return reply;
  }

  function assertCreditsCover(cost) {
    const { creditsLeft } = account.getEntitlement();
    if (cost > creditsLeft)
      throw new AppError('allowance-exhausted', `cost ${cost} exceeds creditsLeft ${creditsLeft}`);
  }

  /**
   * Runs one cloud action: sign-in, plan, allowance, connectivity, consent, call. `request` is
   * `{feature, requestId, getPayload, isRetry, signal}`. `prompts.showPaywall(feature)` resolves when the paywall
   * closes, and `prompts.requestConsent({feature, payload, cost})` to the user's decision.
   * Resolves to `{reply, payload}`, or to null if the user declines either. Rejects with an `AppError`.
   */
  async function runAction({ feature, requestId, getPayload, isRetry, signal }, prompts) {
    if (account.session.getState().isExpired && !(await account.signIn())) return null;
    if (!account.hasFeature(feature)) await prompts.showPaywall(feature);
    if (!account.hasFeature(feature)) return null;

    const { cost } = FEATURES[feature];
    // A retry may be free, which only the server knows.
    if (!isRetry) assertCreditsCover(cost);
    await account.assertOnline();

    const payload = validatePayload(feature, await getPayload());
    assertNotAborted(signal, 'request-cancelled');
    if (!(await prompts.requestConsent({ feature, payload, cost }))) return null;
    return { reply: await sendRequest({ feature, payload, requestId, signal }), payload };
  }

  return { runAction, sendRequest };
}
