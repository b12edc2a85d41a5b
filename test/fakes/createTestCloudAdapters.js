import { buildAppleCredential } from '../../dev/fakes/buildAppleCredential';
import { createFakeStoreKit } from '../../dev/fakes/createFakeStoreKit';
import { buildAppleAuth } from '../../dev/servers/buildAppleAuth';
import { createFakeAppStore } from '../../dev/servers/createFakeAppStore';
import { setCreditsLeft } from '../../dev/servers/setCreditsLeft';
import { EMPTY_ACCOUNT } from '../../functions/accounts/account';
import { handleCall } from '../../functions/handlers/handleCall';
import { createBilling } from '../../platform/cloud/createBilling';
import { AppError } from '../../utils/AppError';

const APPLE_SUBJECT = 'test-subject';

function buildNote({ id, name, bounds }) {
  return {
    anchor: { parentId: id, x: bounds.x + bounds.w / 2, y: bounds.y + bounds.h / 2 },
    text: `What matters most on ${name}?`,
  };
}

/** One mock per cloud feature, in place of OpenAI. Each receives the validated payload. */
function createTestAssistant() {
  const source = { number: 1, title: 'Sample source', domain: 'example.org', url: 'https://example.org/' };
  return {
    ask: jest.fn(async () => ({ answer: 'Sample answer.' })),
    search: jest.fn(async () => ({ answer: `Sample answer. [[1]](<${source.url}>)`, sources: [source] })),
    latexFromInk: jest.fn(async () => ({ latex: 'x^2' })),
    critique: jest.fn(async ({ surfaces }) => ({ notes: surfaces.slice(0, 10).map(buildNote) })),
    explainStudy: jest.fn(async ({ rows }) => ({
      rows: rows.map(({ id, label }) => ({ id, steps: [`Sample step for ${label}.`] })),
    })),
    runCode: jest.fn(async () => ({
      stdout: 'Sample output\n',
      stderr: '',
      exitCode: 0,
      isTimedOut: false,
      isTruncated: false,
    })),
    transcribe: jest.fn(async () => ({ text: 'Sample transcript.', durationSec: 60 })),
    measureAudio: jest.fn(async () => 60),
  };
}

/** The real handlers and credit ledger, in this process, for one Apple account. */
function createTestServer(clock) {
  let account = EMPTY_ACCOUNT;
  const dependencies = {
    accounts: {
      readAccount: async () => account,
      updateAccount: async (accountId, getUpdatedAccount) => (account = getUpdatedAccount(account)),
    },
    appStore: createFakeAppStore(clock),
    assistant: createTestAssistant(),
    clock,
    deleteUser: jest.fn(),
  };
  return {
    ...dependencies,
    handleCall: (call) => handleCall(call, dependencies),
    setCreditsLeft(creditCount) {
      account = setCreditsLeft(account, creditCount, clock.now());
    },
  };
}

/** The cloud adapters for Jest. `firebase.server` and `billing.storeKit` let a test steer what they answer. */
export function createTestCloudAdapters({ clock, keyValueStore, network }) {
  const server = createTestServer(clock);
  let auth;
  const firebase = {
    isConfigured: true,
    server,
    signInWithApple: jest.fn(async () => (auth = buildAppleAuth(APPLE_SUBJECT)).uid),
    getAppleSubject: async () => APPLE_SUBJECT,
    revokeAppleAuthorization: jest.fn(async () => {}),
    signOut: jest.fn(async () => (auth = undefined)),
    callFunction: jest.fn(async (name, data) => {
      if (!(await network.isOnline())) throw new AppError('no-connection', `cannot send ${name}`);
      const result = await server.handleCall({ name, auth, data });
      if (!(await network.isOnline())) throw new AppError('no-connection', `the answer to ${name} was lost`);
      return result;
    }),
  };
  const getOutcome = jest.fn();
  const storeKit = {
    ...createFakeStoreKit({ keyValueStore, addTransaction: server.appStore.addTransaction, getOutcome }),
    getOutcome,
    showManageSubscriptions: jest.fn(),
  };
  return {
    appleCredentials: { requestCredential: jest.fn(async () => buildAppleCredential(APPLE_SUBJECT)) },
    billing: { ...createBilling({ storeKit, firebase }), storeKit },
    firebase,
  };
}
