/** Makes `setImmediate`, with which JSZip schedules its work, a microtask as it is in React Native. */
export function runImmediatesAsOnPhone() {
  jest.spyOn(globalThis, 'setImmediate').mockImplementation((callback) => queueMicrotask(callback));
}
