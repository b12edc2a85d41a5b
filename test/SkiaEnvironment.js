const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const canvasKitPromise = initializeCanvasKit();

/** React Native's Jest environment with real Skia, so that offscreen surfaces give real pixels. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.setTimeout = this.#trackTimers(setTimeout);
    this.global.setInterval = this.#trackTimers(setInterval);
  }

  /** The app's services run until its process ends, so their timers would outlive the test file. */
  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }

  #trackTimers(startTimer) {
    return (...timerArguments) => {
      const timer = startTimer(...timerArguments);
      this.#timers.push(timer);
      return timer;
    };
  }
};
