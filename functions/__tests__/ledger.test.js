import { setCreditsLeft } from '../../dev/servers/setCreditsLeft';
import { createId } from '../../utils/createId';
import { DAY_MS, EMPTY_ACCOUNT, grantTrial, toEntitlement } from '../accounts/account';
import {
  cancelAttempt,
  commitCredits,
  MAX_WAIVER_COUNT,
  releaseCredits,
  RESERVATION_LIFETIME_MS,
  reserveCredits,
} from '../accounts/ledger';
import { MAX_UNCHARGED_CALL_COUNT, RATE_WINDOW_MS } from '../accounts/rateLimit';

const NOW = Date.UTC(2027, 0, 15);
const TRIAL_ACCOUNT = grantTrial(EMPTY_ACCOUNT, NOW);

const buildAttempt = (fields) => ({
  requestId: createId(),
  feature: 'ask',
  cost: 1,
  ...fields,
  attemptId: createId(),
});
const getUsedCredits = (account) => toEntitlement(account, NOW).cloudUsed;
const chargeAttempt = (account, attempt) =>
  commitCredits(reserveCredits(account, attempt, NOW), attempt, NOW);
const failAttempt = (account, attempt) => releaseCredits(reserveCredits(account, attempt, NOW), attempt);
const chargeAndRetry = (account, attempt) =>
  chargeAttempt(chargeAttempt(account, attempt), buildAttempt(attempt));
const chargeAndCancel = (account, attempt) => cancelAttempt(chargeAttempt(account, attempt), attempt, NOW);

/** Applies `operation(account, attempt)` to the trial account with `count` different requests. */
function applyRepeatedly(count, operation) {
  return Array.from({ length: count }, () => buildAttempt()).reduce(
    (account, attempt) => operation(account, attempt),
    TRIAL_ACCOUNT,
  );
}

describe('a reservation', () => {
  const attempt = buildAttempt();
  const account = reserveCredits(setCreditsLeft(TRIAL_ACCOUNT, 1, NOW), attempt, NOW);

  test('holds its credits', () => {
    expect(() => reserveCredits(account, buildAttempt(), NOW)).toThrow('exceeds the 0 available credits');
  });

  test('expires when it is abandoned', () => {
    const laterAttempt = buildAttempt();

    expect(reserveCredits(account, laterAttempt, NOW + RESERVATION_LIFETIME_MS).reservations).toMatchObject([
      laterAttempt,
    ]);
  });

  test('is released without a charge if the plan ends during the call', () => {
    expect(commitCredits(account, attempt, account.trialEndsAt)).toEqual({ ...account, reservations: [] });
  });

  test('cannot be charged after it is cancelled', () => {
    expect(() => commitCredits(cancelAttempt(account, attempt, NOW), attempt, NOW)).toThrow(
      'has no reservation',
    );
  });

  test('cannot be charged after a retry replaces it', () => {
    expect(() => commitCredits(reserveCredits(account, buildAttempt(attempt), NOW), attempt, NOW)).toThrow(
      'has no reservation',
    );
  });

  test('of a retry survives the late cancellation of the first attempt', () => {
    const retry = buildAttempt(attempt);
    const canceledAccount = cancelAttempt(reserveCredits(account, retry, NOW), attempt, NOW);

    expect(getUsedCredits(commitCredits(canceledAccount, retry, NOW))).toBe(900);
  });
});

describe('a cancellation', () => {
  test('that overtakes its request refuses the request', () => {
    const attempt = buildAttempt();

    expect(() => reserveCredits(cancelAttempt(TRIAL_ACCOUNT, attempt, NOW), attempt, NOW)).toThrow(
      'was cancelled',
    );
  });

  test('that arrives after the charge refunds it once', () => {
    const attempt = buildAttempt();

    expect(getUsedCredits(cancelAttempt(chargeAndCancel(TRIAL_ACCOUNT, attempt), attempt, NOW))).toBe(0);
  });

  test('does not refund a charge to a later period', () => {
    const attempt = buildAttempt();
    const subscription = { planId: 'pro', isActive: true, periodStart: NOW, periodEnd: NOW + DAY_MS };
    const subscribedAccount = { ...chargeAttempt(TRIAL_ACCOUNT, attempt), subscription };

    expect(getUsedCredits(cancelAttempt(subscribedAccount, attempt, NOW))).toBe(0);
  });

  test('refunds only a few charges per period', () => {
    expect(getUsedCredits(applyRepeatedly(MAX_WAIVER_COUNT + 2, chargeAndCancel))).toBe(2);
  });
});

describe('a retry of a charged request', () => {
  test('is free with no credits left', () => {
    expect(getUsedCredits(chargeAndRetry(setCreditsLeft(TRIAL_ACCOUNT, 1, NOW), buildAttempt()))).toBe(900);
  });

  test('is free only once', () => {
    const attempt = buildAttempt();

    expect(getUsedCredits(chargeAttempt(chargeAndRetry(TRIAL_ACCOUNT, attempt), buildAttempt(attempt)))).toBe(
      2,
    );
  });

  test('is free only a few times per period', () => {
    const requestCount = MAX_WAIVER_COUNT + 1;

    expect(getUsedCredits(applyRepeatedly(requestCount, chargeAndRetry))).toBe(requestCount + 1);
  });

  test('counts the free retries that are still running', () => {
    const attempts = Array.from({ length: MAX_WAIVER_COUNT + 1 }, () => buildAttempt());

    const { reservations } = attempts.reduce(
      (account, attempt) => reserveCredits(account, buildAttempt(attempt), NOW),
      attempts.reduce(chargeAttempt, TRIAL_ACCOUNT),
    );

    expect(reservations.at(-1).cost).toBe(1);
  });

  test.each([
    [{ feature: 'search', cost: 1 }, 2],
    [{ feature: 'transcribe', cost: 3 }, 4],
  ])('is not free if a one-minute transcription returns as %j', (fields, expectedCredits) => {
    const attempt = buildAttempt({ feature: 'transcribe' });
    const retry = buildAttempt({ ...attempt, ...fields });

    expect(getUsedCredits(chargeAttempt(chargeAttempt(TRIAL_ACCOUNT, attempt), retry))).toBe(expectedCredits);
  });
});

describe('the rate limit', () => {
  const limitedAccount = applyRepeatedly(MAX_UNCHARGED_CALL_COUNT, failAttempt);

  test('stops a run of uncharged calls', () => {
    expect(() => reserveCredits(limitedAccount, buildAttempt(), NOW)).toThrow('uncharged calls');
  });

  test('ends with its window', () => {
    expect(reserveCredits(limitedAccount, buildAttempt(), NOW + RATE_WINDOW_MS).reservations).toHaveLength(1);
  });

  test('does not count charged calls', () => {
    expect(getUsedCredits(applyRepeatedly(240, chargeAttempt))).toBe(240);
  });
});
