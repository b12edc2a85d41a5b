import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';

import { EMULATORS, HOST, PROJECT_ID } from '../../dev/backendAddresses';
import { buildAppleAuth } from '../../dev/servers/buildAppleAuth';
import { createId } from '../../utils/createId';
import { identifyUser } from '../accounts/identifyUser';

const ownerAuth = buildAppleAuth(createId());
const { accountId } = identifyUser(ownerAuth);
let environment;

const CLIENTS = {
  'the owner': () => environment.authenticatedContext(ownerAuth.uid, ownerAuth.token),
  'another user': () => environment.authenticatedContext('other-user'),
  'a signed-out client': () => environment.unauthenticatedContext(),
};
const PATHS = {
  'the account record': `accounts/${accountId}`,
  'a document named after the owner': `users/${ownerAuth.uid}`,
  'a document under the account record': `accounts/${accountId}/notes/first`,
};
const OPERATIONS = {
  read: (document) => document.get(),
  list: (document) => document.parent.get(),
  update: (document) => document.update({ trialEndsAt: null }),
  delete: (document) => document.delete(),
};

const runAsServer = (path, operation) =>
  environment.withSecurityRulesDisabled((context) => operation(context.firestore().doc(path)));

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: HOST, port: EMULATORS.firestore.port, rules: readFileSync('firestore.rules', 'utf8') },
  });
});

afterAll(() => environment.cleanup());

describe.each(Object.entries(PATHS))('%s', (_, path) => {
  describe.each(Object.entries(CLIENTS))('%s', (_, getContext) => {
    test.each(Object.entries(OPERATIONS))('cannot %s it', async (_, operation) => {
      await runAsServer(path, (document) => document.set({ trialEndsAt: 1 }));

      await assertFails(operation(getContext().firestore().doc(path)));
    });

    test('cannot create it', async () => {
      await runAsServer(path, (document) => document.delete());

      await assertFails(getContext().firestore().doc(path).set({ trialEndsAt: 1 }));
    });
  });
});
