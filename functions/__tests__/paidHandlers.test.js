import { buildCallData } from '../../test/builders/cloudPayloads';
import { EMPTY_ACCOUNT, grantTrial, toEntitlement } from '../accounts/account';
import { CLIENT_TIMEOUT_MS, SERVER_DEADLINE_MS } from '../contract/plans';
import { handlePaidCall } from '../handlers/paidHandlers';

/** Starts a call of `ask` on a trial account in memory. The model's reply takes `replyDelayMs` on a manual clock. */
function startDelayedCall(replyDelayMs) {
  let now = Date.UTC(2027, 0, 15);
  let account = grantTrial(EMPTY_ACCOUNT, now);
  const dependencies = {
    clock: { now: () => now },
    accounts: {
      readAccount: async () => account,
      updateAccount: async (accountId, getUpdatedAccount) => (account = getUpdatedAccount(account)),
    },
    assistant: {
      async ask() {
        now += replyDelayMs;
        return { answer: 'A limit is unique.' };
      },
    },
  };
  return {
    result: handlePaidCall(
      { name: 'ask', user: { accountId: 'account' }, data: buildCallData('ask') },
      dependencies,
    ),
    getUsedCredits: () => toEntitlement(account, now).cloudUsed,
  };
}

test("a reply that arrives at the model's deadline is charged", async () => {
  const { result, getUsedCredits } = startDelayedCall(SERVER_DEADLINE_MS);

  await result;

  expect(getUsedCredits()).toBe(1);
});

test('a reply that the app no longer waits for is not charged', async () => {
  const { result, getUsedCredits } = startDelayedCall(CLIENT_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'request-timeout' });
  expect(getUsedCredits()).toBe(0);
});
