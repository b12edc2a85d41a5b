// To load Firebase on first use, `require` this module and not the SDK itself. Mixing `import` and `require`
// of the SDK can load both its ES and CommonJS builds, which do not share their state.
export { initializeApp } from 'firebase/app';
export {
  getReactNativePersistence,
  initializeAuth,
  OAuthProvider,
  signInWithCredential,
} from 'firebase/auth';
export { getFunctions, httpsCallable } from 'firebase/functions';
