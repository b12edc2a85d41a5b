const CONNECTION_ERROR_CODES = ['no-connection', 'request-timeout'];

/**
 * Tells the server which attempts the app stopped waiting for. It cannot see that itself, and would charge for an
 * answer that nobody reads. A cancellation that does not reach it is sent again when the device is back online.
 */
export function createCancellationQueue({ account, firebase, network }) {
  /** `{requestId, attemptId, userId}` of each cancellation that failed to connect. */
  let unsentAttempts = [];
  const getUserId = () => account.session.getState().userId;

  function sendCancellation(attempt) {
    const { attemptId } = attempt;
    account
      .callServer(() => firebase.callFunction('cancelRequest', { attemptId }))
      .catch((error) => {
        if (CONNECTION_ERROR_CODES.includes(error.code)) unsentAttempts.push(attempt);
        else console.warn(`cannot cancel attempt ${attemptId}`, error);
      });
  }

  function resendCancellations() {
    unsentAttempts
      .splice(0)
      .filter(({ userId }) => userId === getUserId())
      .forEach(sendCancellation);
  }

  network.subscribe((isOnline) => isOnline && resendCancellations());

  return {
    resendCancellations,
    cancelAttempt: ({ requestId, attemptId }) =>
      sendCancellation({ requestId, attemptId, userId: getUserId() }),

    /** Call before `requestId` is sent again. That retry is free if it was charged, and takes the refund's place. */
    dropCancellations(requestId) {
      unsentAttempts = unsentAttempts.filter((attempt) => attempt.requestId !== requestId);
    },
  };
}
