const { availableParallelism } = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.assetExts.push('wasm');
// The default is one worker on two cores.
config.maxWorkers = availableParallelism();

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
  disableTypeScriptGeneration: true,
});
