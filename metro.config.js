const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // NativeWind defaults to 14 on phones; the 4-point grid needs 16.
  inlineRem: 16,
});
