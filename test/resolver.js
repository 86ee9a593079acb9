// Worklets' resolver, in front of React Native's own.
const rn = require('@react-native/jest-preset/jest/resolver');
module.exports = (request, options) =>
  rn(
    request,
    options.basedir.includes('react-native-worklets') || request.includes('react-native-worklets')
      ? { ...options, extensions: options.extensions?.filter(e => !e.includes('native')) }
      : options,
  );
