const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

const canvasKitPromise = initializeCanvasKit();

/** Adds the CanvasKit global on which Skia's Jest setup draws. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
