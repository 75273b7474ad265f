const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name === 'react-native-linear-gradient' ? `${__dirname}/scripts/noGradient.js` : name,
        platform,
      ),
  },
});
