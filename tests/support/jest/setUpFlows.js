import { configure } from "@testing-library/react-native";

import XMLHttpRequest from "../StreamingXMLHttpRequest";

// The preset replaces the network with stubs, and flows talk to the emulators.
Object.assign(globalThis, globalThis.nodeRuntime.networkGlobals, { XMLHttpRequest });

// The Admin SDK cannot load under React Native's export conditions, so Node itself loads it.
for (const name of ["firebase-admin/app", "firebase-admin/auth", "firebase-admin/firestore"]) {
  jest.doMock(name, () => globalThis.nodeRuntime.require(name));
}

// React's development build captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// A function's first call starts a worker process in the emulator.
configure({ asyncUtilTimeout: 20_000 });

// Updates come from the network and SQLite at any moment, as on a phone, so act() cannot wrap
// them. This is React's setting for such tests. Testing Library still wraps what a test does.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
