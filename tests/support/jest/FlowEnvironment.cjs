const { testEnvironment } = require("jest-expo/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

/** React Native's test environment, with access to what its module sandbox replaces. */
module.exports = class FlowEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeRuntime = { require, networkGlobals: { fetch, Headers, Request, Response } };
  }
};
