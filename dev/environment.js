import { FUNCTIONS_REGION, HOST, PROJECT_ID, TEST_PORT_OFFSET, getPorts } from "./ports.js";

const MAX_PORT_OFFSET = 10000;

/** Signs requests between the emulated functions and the portal stand-in. */
export const PORTAL_SIGNING_KEY = "laurel-development-signing-key";

export function getDevPortOffset() {
  const value = process.env.LAUREL_PORT_OFFSET ?? "0";
  const offset = Number(value);
  if (offset % 100 !== 0 || offset < 0 || offset > MAX_PORT_OFFSET) {
    throw new Error(
      `LAUREL_PORT_OFFSET must be a multiple of 100 from 0 to ${MAX_PORT_OFFSET}, not "${value}".`,
    );
  }
  return offset;
}

export function getTestPorts() {
  return getPorts(getDevPortOffset() + TEST_PORT_OFFSET);
}

/** Returns the variables that point the Admin SDK at the emulators and at nothing else. */
export function getAdminEnvironment(ports) {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: "none",
  };
}

/** Returns the `firebaseConfig` that `App` takes, for emulators on `ports`. */
export function createFirebaseConfig(ports) {
  return {
    options: {
      apiKey: "demo-api-key",
      projectId: PROJECT_ID,
      appId: "demo-app-id",
      authDomain: HOST,
    },
    functionsRegion: FUNCTIONS_REGION,
    emulators: {
      host: HOST,
      authPort: ports.auth,
      firestorePort: ports.firestore,
      functionsPort: ports.functions,
    },
  };
}
