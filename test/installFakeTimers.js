/** Fakes timers and the date, and leaves microtasks and immediates to run by themselves. */
export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
}
