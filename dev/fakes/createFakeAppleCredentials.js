import { buildAppleCredential } from './buildAppleCredential';
import { faults } from './faults';
import { AppError } from '../../utils/AppError';
import { createId } from '../../utils/createId';

const STORAGE_KEY = 'fakeAppleSubject';

/** Signs in as this install's test Apple account. */
export function createFakeAppleCredentials(keyValueStore) {
  async function switchToNewSubject() {
    const subject = createId();
    await keyValueStore.setItem(STORAGE_KEY, subject);
    return subject;
  }

  const getSubject = async () => (await keyValueStore.getItem(STORAGE_KEY)) ?? switchToNewSubject();

  async function requestCredential() {
    const { signInOutcome } = faults.getState();
    if (signInOutcome === 'cancelled') return null;
    if (signInOutcome === 'failed')
      throw new AppError('sign-in-failed', 'the signInOutcome fault is "failed"');
    const credential = buildAppleCredential(await getSubject());
    return signInOutcome === 'expired code' ? { ...credential, authorizationCode: 'expired' } : credential;
  }

  return { requestCredential, getSubject, switchToNewSubject };
}
