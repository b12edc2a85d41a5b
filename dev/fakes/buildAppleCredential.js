/** Returns an `AppleCredential` of `appleSubject`. The Auth emulator accepts plain JSON as the identity token. */
export function buildAppleCredential(appleSubject) {
  return {
    subject: appleSubject,
    idToken: JSON.stringify({ sub: appleSubject }),
    rawNonce: 'sample-nonce',
    authorizationCode: 'sample-code',
    redirectUrl: 'https://nibfolio.invalid/redirectAppleSignIn',
  };
}
