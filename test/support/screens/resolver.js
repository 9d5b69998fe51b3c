const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

/** Firebase needs its Node build to reach the emulators; Auth keeps its React Native persistence. */
const FIREBASE_NODE_PACKAGE = /^(firebase\/|@firebase\/(?!auth$))/;
const SERVER_PACKAGE_DIRECTORY =
  /node_modules\/(firebase-admin|@google-cloud|google-|@grpc|gaxios|jwks-rsa)/;

module.exports = function resolveModule(path, options) {
  if (FIREBASE_NODE_PACKAGE.test(path) || SERVER_PACKAGE_DIRECTORY.test(options.basedir)) {
    return options.defaultResolver(path, { ...options, conditions: ['node', 'require'] });
  }
  return resolveReactNativeModule(path, options);
};
