// Only iOS uses it, and its Android build.gradle calls jcenter(), which Gradle 9 removed.
module.exports = {
  dependencies: { 'react-native-shared-group-preferences': { platforms: { android: null } } },
};
