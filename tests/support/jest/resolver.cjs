const { resolver } = require("jest-expo/jest-preset");
const resolveWorklets = require("react-native-worklets/jest/resolver");

const resolveReactNative = require(resolver);

// Jest takes one resolver, and React Native and Worklets each require their own.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
