import { resolveEntitlement } from './resolveEntitlement';
import { FREE_ENTITLEMENT, includesFeature } from '../../functions/contract/plans';
import { AppError } from '../../utils/AppError';
import { openPersistentState } from '../storage/openPersistentState';

/** `isExpired` means that the server no longer accepts the session of `userId`. */
const SIGNED_OUT_SESSION = { userId: null, isExpired: false };

/** The sign-in session and the cached entitlement. Nothing here touches a notebook. */
export async function openAccount({ appleCredentials, billing, clock, firebase, keyValueStore, network }) {
  const [session, cachedEntitlement] = await Promise.all([
    openPersistentState(keyValueStore, 'session', { defaults: SIGNED_OUT_SESSION }),
    openPersistentState(keyValueStore, 'entitlement', { defaults: FREE_ENTITLEMENT }),
  ]);
  const isSignedIn = () => session.getState().userId !== null;
  const getEntitlement = () => resolveEntitlement(cachedEntitlement.getState(), clock.now());

  async function assertOnline() {
    if (!(await network.isOnline())) throw new AppError('no-connection', 'the device is offline');
  }

  /** Runs `sendRequest`, and caches the `entitlement` in its result or in its error's details. */
  async function callServer(sendRequest) {
    const { userId } = session.getState();
    await assertOnline();
    function saveOutcome(entitlement, isExpired) {
      if (session.getState().userId !== userId) return;
      session.setState({ isExpired });
      if (entitlement) cachedEntitlement.setState(entitlement);
    }
    try {
      const result = await sendRequest();
      saveOutcome(result.entitlement, false);
      return result;
    } catch (error) {
      saveOutcome(error.details?.entitlement, error.code === 'sign-in-required');
      throw error;
    }
  }

  async function updateEntitlement(requestEntitlement) {
    await callServer(async () => ({ entitlement: await requestEntitlement() }));
  }

  /** Resolves to whether the server answered. If it did not, the cached entitlement stays. */
  async function tryUpdateEntitlement(requestEntitlement) {
    if (!isSignedIn()) return false;
    const entitlementAtStart = cachedEntitlement.getState();
    async function fetchEntitlement() {
      const entitlement = await requestEntitlement();
      // A purchase or a paid call that finished meanwhile has cached a newer one.
      return cachedEntitlement.getState() === entitlementAtStart ? { entitlement } : {};
    }
    return callServer(fetchEntitlement).then(
      () => true,
      () => false,
    );
  }

  const refreshEntitlement = () => tryUpdateEntitlement(billing.getEntitlement);

  async function signOut() {
    session.setState(SIGNED_OUT_SESSION);
    cachedEntitlement.setState(FREE_ENTITLEMENT);
    await firebase.signOut();
  }

  async function deleteServerAccount(credential) {
    if (credential.subject !== (await firebase.getAppleSubject()))
      throw new AppError('apple-account-mismatch', 'credential.subject is not that of the signed-in user');
    // Revocation needs the Firebase user, so it comes first. Apple requires the deletion even if it fails.
    const [revocation] = await Promise.allSettled([firebase.revokeAppleAuthorization(credential)]);
    await firebase.callFunction('deleteAccount');
    return { isAuthorizationRevoked: revocation.status === 'fulfilled' };
  }

  billing.addTransactionListener(refreshEntitlement);

  return {
    /** Zustand stores of `{userId, isExpired}` and of the server's last entitlement. */
    session,
    cachedEntitlement,
    /** False in a build without cloud settings. */
    isAvailable: firebase.isConfigured,
    isSignedIn,
    getEntitlement,
    hasFeature: (feature) => isSignedIn() && includesFeature(getEntitlement().plan, feature),
    assertOnline,
    callServer,
    refreshEntitlement,
    signOut,

    /** Resolves to false if the user cancels. */
    async signIn() {
      await assertOnline();
      const credential = await appleCredentials.requestCredential();
      if (!credential) return false;
      const userId = await firebase.signInWithApple(credential);
      if (userId !== session.getState().userId) cachedEntitlement.setState(FREE_ENTITLEMENT);
      session.setState({ userId, isExpired: false });
      await refreshEntitlement();
      return true;
    },

    /** Resolves to `{isAuthorizationRevoked}`, or to null if the user cancels Apple's sign-in page. */
    async deleteAccount() {
      await assertOnline();
      const credential = await appleCredentials.requestCredential();
      if (!credential) return null;
      const result = await callServer(() => deleteServerAccount(credential));
      await signOut();
      return result;
    },

    /** Shows the store's sheet, and then picks up a cancellation or a change of plan that was made in it. */
    async manageSubscription() {
      await billing.manageSubscription();
      await tryUpdateEntitlement(billing.recheckSubscription);
    },

    /** Resolves to 'purchased', 'pending' or 'cancelled'. */
    purchasePlan: async (planId) => (await callServer(() => billing.purchase(planId))).status,
    restorePurchases: () => updateEntitlement(billing.restore),
    startTrial: () => updateEntitlement(billing.startTrial),
  };
}
