const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const NATIVE = '@native/';

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.startsWith(NATIVE)
          ? path.join(__dirname, 'native/ios/js', name.slice(NATIVE.length))
          : name,
        platform,
      ),
  },
});
