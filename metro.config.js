const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Or Metro would mix in files that it compiled under other Babel settings.
  cacheVersion: JSON.stringify(require('./babel.config')),
});
