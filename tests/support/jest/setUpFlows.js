import { configure } from "@testing-library/react-native";
import XMLHttpRequest from "xhr2";

// The preset replaces the network with stubs, and flows talk to the emulators.
Object.assign(globalThis, globalThis.nodeRuntime.networkGlobals, { XMLHttpRequest });

// The Admin SDK cannot load under React Native's export conditions, so Node itself loads it.
for (const name of ["firebase-admin/app", "firebase-admin/auth", "firebase-admin/firestore"]) {
  jest.doMock(name, () => globalThis.nodeRuntime.require(name));
}

// Firestore logs each lost connection as an error, and flows cut the network on purpose.
require("firebase/firestore").setLogLevel("silent");

// A function's first call starts a worker process in the emulator.
configure({ asyncUtilTimeout: 20_000 });
