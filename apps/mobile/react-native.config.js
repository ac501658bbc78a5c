module.exports = {
  dependencies: {
    // iOS receives shares through ios/ShareExtension.
    'react-native-share-menu': { platforms: { ios: null } },
  },
};
