import { nativeApplicationVersion } from "expo-application";
import { getReactNativePersistence } from "firebase/auth";
import { createAppState } from "./appState";
import { createBiometrics } from "./biometrics";
import { createCamera } from "./camera";
import { createClipboard } from "./clipboard";
import { createClock } from "./clock";
import { createConnectivity } from "./connectivity";
import { createDatabase } from "./database";
import DatePicker from "./DatePicker";
import { createHaptics } from "./haptics";
import { createLinks } from "./links";
import { createPrinter } from "./printer";
import { createPushGateway } from "./pushGateway";
import { createRandom } from "./random";
import { createScreenPrivacy } from "./screenPrivacy";
import { createSecureStore } from "./secureStore";
import { createSplashScreen } from "./splashScreen";

export const createAdapters = () => ({
  appState: createAppState(),
  appVersion: nativeApplicationVersion,
  biometrics: createBiometrics(),
  camera: createCamera(),
  clipboard: createClipboard(),
  clock: createClock(),
  connectivity: createConnectivity(),
  createAuthPersistence: getReactNativePersistence,
  database: createDatabase(),
  DatePicker,
  haptics: createHaptics(),
  links: createLinks(),
  printer: createPrinter(),
  pushGateway: createPushGateway(),
  random: createRandom(),
  screenPrivacy: createScreenPrivacy(),
  secureStore: createSecureStore(),
  splashScreen: createSplashScreen(),
});
