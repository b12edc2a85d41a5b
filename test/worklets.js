// On the phone, a worklet that calls an ordinary function crashes. Jest and the preview run both on one
// thread and hide that, so these helpers restore the boundary.
import { createContext, runInContext } from 'node:vm';

const checkedHashes = new Set();

function isWorklet(value) {
  return typeof value === 'function' && value.__initData !== undefined;
}

function isProjectWorklet(value) {
  return isWorklet(value) && !value.__initData.location.includes('node_modules');
}

/** The Jest builds of these library functions are ordinary functions; the phone's builds are worklets. */
const LIBRARY_WORKLET_NAMES = ['scheduleOnRN', 'cancelAnimation', 'scrollTo', 'measure'];

function isCallableOnUiThread(name, value) {
  return isWorklet(value) || LIBRARY_WORKLET_NAMES.includes(name);
}

/** Throws if `worklet`, or a worklet that it captures, calls a captured function that is not a worklet. */
export function assertCallsOnlyWorklets(worklet) {
  if (!isProjectWorklet(worklet) || checkedHashes.has(worklet.__workletHash)) return;
  const { code, location } = worklet.__initData;
  for (const [name, value] of Object.entries(worklet.__closure)) {
    const isCalled = typeof value === 'function' && new RegExp(`(?<![.\\w])${name}\\(`).test(code);
    if (isCalled && !isCallableOnUiThread(name, value))
      throw new Error(`a worklet in ${location} calls non-worklet ${name}`);
    assertCallsOnlyWorklets(value);
  }
  checkedHashes.add(worklet.__workletHash);
}

/** Returns `worklet` rebuilt from its serialized code in a new runtime, where captured non-worklets throw. */
export function isolateWorklet(worklet, runtime = createContext({ Date })) {
  if (!isWorklet(worklet)) throw new Error(`${worklet.name} is not a worklet`);

  function isolateValue(name, value) {
    if (isProjectWorklet(value)) return isolateWorklet(value, runtime);
    if (typeof value !== 'function' || isCallableOnUiThread(name, value)) return value;
    function throwOnCall() {
      throw new Error(`worklet ${worklet.name} calls non-worklet ${name}`);
    }
    return Object.assign(throwOnCall, { original: value });
  }

  const closure = Object.fromEntries(
    Object.entries(worklet.__closure).map(([name, value]) => [name, isolateValue(name, value)]),
  );
  closure.scheduleOnRN = (callback, ...callArguments) => callback.original(...callArguments);
  return runInContext(`(${worklet.__initData.code})`, runtime).bind({ __closure: closure });
}
