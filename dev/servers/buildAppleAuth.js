/** Returns the `auth` field that Cloud Functions gives a call by the Apple account `appleSubject`. */
function buildAppleAuth(appleSubject) {
  return { uid: `uid-${appleSubject}`, token: { firebase: { identities: { 'apple.com': [appleSubject] } } } };
}

module.exports = { buildAppleAuth };
