const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKit;

/** React Native's test environment, plus the global CanvasKit with which Skia draws real pixels. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= loadCanvasKit();
    this.global.CanvasKit = await canvasKit;
    // CanvasKit knows colours by `instanceof Float32Array`, and reads an array of the sandbox's as packed integers.
    this.global.Float32Array = Float32Array;
  }
};
