const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

const canvasKitPromise = initializeCanvasKit();

/**
 * Adds the CanvasKit global on which Skia's Jest setup draws, and clears the timers that remain
 * after a test file, because the app keeps its database open until its process ends.
 */
module.exports = class AppEnvironment extends NativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
