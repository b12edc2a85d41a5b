/** Returns a random UUID. On the phone, `platform/polyfills.js` provides `crypto`. */
export function createId() {
  return globalThis.crypto.randomUUID();
}
