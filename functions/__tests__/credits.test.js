import { buildPayloads } from '../../test/builders/cloudPayloads';
import { createInProcessUser } from '../../test/drivers/serverDriver';
import { createId } from '../../utils/createId';
import { DAY_MS } from '../accounts/account';
import { identifyUser } from '../accounts/identifyUser';
import { CLOUD_FEATURES } from '../contract/plans';

describe.each(Object.keys(CLOUD_FEATURES))('%s', (feature) => {
  const transportFaults = [
    { fault: 'rateLimit', code: 'provider-busy' },
    { fault: 'serverError', code: 'provider-error' },
    { fault: 'malformed', code: feature === 'runCode' ? 'sandbox-failed' : 'bad-reply' },
    { fault: 'stall', deadlineMs: 200, code: 'request-timeout' },
  ];
  const replyFaults = [
    { fault: 'refusal', code: 'model-refused' },
    { fault: 'incomplete', code: 'bad-reply' },
  ];

  test.each(feature === 'transcribe' ? transportFaults : [...transportFaults, ...replyFaults])(
    'fault $fault fails with $code and charges nothing',
    async ({ code, ...standIn }) => {
      const user = await createInProcessUser('pro');

      await expect(user.callFeature(feature, { standIn })).rejects.toMatchObject({ code });
      expect(await user.getUsedCredits()).toBe(0);
    },
  );
});

test.each([
  ['an empty question', { question: ' ' }, 'invalid-request'],
  ['an unknown field', { model: 'other' }, 'invalid-request'],
  [
    'an image that is not base64',
    { images: [{ mimeType: 'image/png', base64: 'not base64' }] },
    'invalid-request',
  ],
  ['a question of 2,001 characters', { question: 'a'.repeat(2001) }, 'too-large'],
  [
    'a payload over the total limit',
    { images: [{ mimeType: 'image/png', base64: 'a'.repeat(12_000_000) }] },
    'too-large',
  ],
])('%s is refused', async (_, fields, code) => {
  const user = await createInProcessUser('plus');

  await expect(
    user.callFeature('ask', { payload: { ...buildPayloads().ask, ...fields } }),
  ).rejects.toMatchObject({ code });
});

test('a token without an Apple identity is refused', () => {
  expect(() => identifyUser({ uid: 'anonymous', token: { firebase: { identities: {} } } })).toThrow(
    'Apple identity',
  );
});

test('a failed call releases the last credit', async () => {
  const user = await createInProcessUser('plus');
  await user.setCreditsLeft(1);
  await expect(user.callFeature('ask', { standIn: { fault: 'serverError' } })).rejects.toThrow();

  expect((await user.callFeature('ask')).entitlement.cloudUsed).toBe(300);
});

test('a call that costs more than is left is refused with the reset date', async () => {
  const user = await createInProcessUser('pro');
  await user.setCreditsLeft(2);
  const { periodEnd } = await user.getEntitlement();

  await expect(user.callFeature('critique')).rejects.toMatchObject({
    code: 'allowance-exhausted',
    details: { entitlement: { periodEnd, cloudUsed: 898 } },
  });
});

test('concurrent calls spend exactly the credits left', async () => {
  const user = await createInProcessUser('plus');
  await user.setCreditsLeft(3);

  const results = await Promise.allSettled(Array.from({ length: 10 }, () => user.callFeature('ask')));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  expect(await user.getUsedCredits()).toBe(300);
});

test('a cancelled request is neither answered nor charged', async () => {
  const user = await createInProcessUser('plus');
  const attemptId = createId();

  const [result] = await Promise.allSettled([
    user.callFeature('ask', { attemptId, standIn: { fault: 'slow' } }),
    user.callFunction('cancelRequest', { attemptId }),
  ]);

  expect(result.reason).toMatchObject({ code: 'request-cancelled' });
  expect(await user.getUsedCredits()).toBe(0);
});

test('repeating a charged requestId is answered for free', async () => {
  const user = await createInProcessUser('plus');
  const requestId = createId();
  await user.callFeature('ask', { requestId });

  expect(await user.callFeature('ask', { requestId })).toMatchObject({
    reply: { answer: expect.stringContaining('Sample') },
    entitlement: { cloudUsed: 1 },
  });
});

test('of concurrent requests for the trial, one is granted', async () => {
  const user = await createInProcessUser('free');

  const results = await Promise.allSettled(Array.from({ length: 5 }, () => user.callFunction('startTrial')));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a trial ends after seven days', async () => {
  const user = await createInProcessUser('trial');

  user.advanceTime(7 * DAY_MS);

  await expect(user.callFeature('ask')).rejects.toMatchObject({ code: 'plan-required' });
});

test("a Plus user's credits resume after a trial", async () => {
  const user = await createInProcessUser('plus');
  await user.callFeature('ask');
  await user.callFunction('startTrial');
  await user.callFeature('critique');

  user.advanceTime(7 * DAY_MS);

  expect(await user.getEntitlement()).toMatchObject({ plan: 'plus', cloudUsed: 1, cloudLimit: 300 });
});
