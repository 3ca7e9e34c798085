const { Firestore } = require("firebase-admin/firestore");
const { testEnvironment } = require("jest-expo/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

// The Admin SDK checks `instanceof Promise`, which a promise made inside the sandbox fails.
const { runTransaction } = Firestore.prototype;
Firestore.prototype.runTransaction = function (update, options) {
  return runTransaction.call(this, async (transaction) => update(transaction), options);
};

/** React Native's test environment, with access to what its module sandbox replaces. */
module.exports = class FlowEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.nodeRuntime = { require, networkGlobals: { fetch, Headers, Request, Response } };
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  // A terminated Firestore leaves request timeouts of up to 45 s, which would delay Jest's exit.
  async teardown() {
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
