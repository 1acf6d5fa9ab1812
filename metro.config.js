const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: [/\/server\/\.venv\//]},
});

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  // The default of 14 would scale Tailwind's spacing off the 4 pt grid.
  inlineRem: 16,
});
