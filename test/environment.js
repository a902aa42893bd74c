const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** CanvasKit checks gradient colours with `instanceof Array`, which fails for Jest's sandbox arrays. */
const acceptSandboxColors = ({ Shader }) => {
  for (const name of ['MakeLinearGradient', 'MakeRadialGradient']) {
    const makeGradient = Shader[name];
    Shader[name] = (start, extent, colors, ...rest) =>
      makeGradient(start, extent, [...colors], ...rest);
  }
};

/** Gives Skia's Jest mock a real CanvasKit, so that tests draw real pixels. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initCanvasKit();
    acceptSandboxColors(this.global.CanvasKit);
  }
};
