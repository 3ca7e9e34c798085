const { resolver } = require("jest-expo/jest-preset");
const resolveWorklets = require("react-native-worklets/jest/resolver");

const resolveReactNative = require(resolver);

// Metro takes Gesture Handler's source. In its CommonJS build, Babel finds only some worklets.
function preferSourceEntry(manifest) {
  return { ...manifest, main: manifest["react-native"] ?? manifest.main };
}

// Jest takes one resolver, and React Native and Worklets each require their own.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    ...(request.startsWith("react-native-gesture-handler") && { packageFilter: preferSourceEntry }),
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
