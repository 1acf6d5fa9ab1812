const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

/** These hold no module of the app, and builds fill them with thousands of files. */
const UNWATCHED_DIRECTORIES = [
  'android',
  'build',
  'ios',
  'screenshots',
  'server',
  'vendor',
];

function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName);
  return new RegExp(`^${RegExp.escape(directoryPath)}([/\\\\]|$)`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern)},
});

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  // The default of 14 would scale Tailwind's spacing off the 4 pt grid.
  inlineRem: 16,
});
