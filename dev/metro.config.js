const { getDefaultConfig } = require("expo/metro-config");

const phoneConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
// expo-sqlite's web build loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
