import { createFakeAppState } from "./appState.js";
import { createFakeBiometrics } from "./biometrics.js";
import { createFakeClock } from "./clock.js";
import { createFakeConnectivity } from "./connectivity.js";
import { createFakePushGateway } from "./pushGateway.js";
import {
  createFakeClipboard,
  createFakeHaptics,
  createFakeLinks,
  createFakePrinter,
  createFakeScreenPrivacy,
  createFakeSplashScreen,
} from "./recorders.js";
import { createFakeSecureStore } from "./secureStore.js";

/**
 * The adapters that need neither React nor a platform module, so plain Node can load this file.
 * The caller adds `database`, `createAuthPersistence`, `camera` and `DatePicker`.
 */
export const createFakeAdapters = () => ({
  appState: createFakeAppState(),
  appVersion: "1.0.0-dev",
  biometrics: createFakeBiometrics(),
  clipboard: createFakeClipboard(),
  clock: createFakeClock(),
  connectivity: createFakeConnectivity(),
  haptics: createFakeHaptics(),
  links: createFakeLinks(),
  printer: createFakePrinter(),
  pushGateway: createFakePushGateway(),
  random: {
    createId: () => crypto.randomUUID(),
    getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  },
  screenPrivacy: createFakeScreenPrivacy(),
  secureStore: createFakeSecureStore(),
  splashScreen: createFakeSplashScreen(),
});
