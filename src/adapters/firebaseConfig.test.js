import createAppConfig from "../../app.config";
import { readFirebaseConfig } from "./firebaseConfig";

const PROJECT_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "project-id",
  EXPO_PUBLIC_FIREBASE_APP_ID: "app-id",
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: "auth.example.com",
  EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION: "us-east1",
};
const EMULATOR_PORT_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_EMULATOR_AUTH_PORT: "20001",
  EXPO_PUBLIC_FIREBASE_EMULATOR_FIRESTORE_PORT: "20002",
  EXPO_PUBLIC_FIREBASE_EMULATOR_FUNCTIONS_PORT: "20004",
};
const BUILD_VARIABLES = { ...PROJECT_VARIABLES, ...EMULATOR_PORT_VARIABLES };

beforeEach(() => {
  Object.assign(process.env, BUILD_VARIABLES, { EXPO_PUBLIC_FIREBASE_EMULATOR_HOST: "127.0.0.1" });
});

test("uses no emulator when no emulator host is set", () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST;

  expect(readFirebaseConfig()).toEqual({
    options: {
      apiKey: "api-key",
      projectId: "project-id",
      appId: "app-id",
      authDomain: "auth.example.com",
    },
    functionsRegion: "us-east1",
  });
});

test("reads the emulators' host and ports", () => {
  expect(readFirebaseConfig().emulators).toEqual({
    host: "127.0.0.1",
    authPort: 20001,
    firestorePort: 20002,
    functionsPort: 20004,
  });
});

test.each(Object.keys(BUILD_VARIABLES))("the build fails and names %s when it is blank", (name) => {
  process.env[name] = "";

  expect(createAppConfig).toThrow(`Missing environment variables: ${name}.`);
});
