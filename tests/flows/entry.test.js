// Mounts the phone entry with its real adapters. Libraries that need a phone are replaced.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { render, screen } from "@testing-library/react-native";
import { deleteApp, getApps } from "firebase/app";
import { AppRegistry } from "react-native";
import { getFirebaseConfig } from "../support/backend";

const mockDatabaseDirectory = mkdtempSync(path.join(tmpdir(), "laurel-entry-"));

jest.mock("expo-notifications", () => ({
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  dismissAllNotificationsAsync: async () => {},
  getLastNotificationResponse: () => null,
  setNotificationHandler: jest.fn(),
}));

jest.mock("expo-sqlite", () => {
  const { createNodeDatabase } = require("../../dev/fakes/nodeDatabase");
  const database = createNodeDatabase(mockDatabaseDirectory);
  return {
    deleteDatabaseAsync: database.delete,
    openDatabaseAsync: async (name) => {
      let connection;
      return {
        execAsync: async (sql) => {
          const keyHex = sql.match(/^PRAGMA key = "x'(\w+)'"$/)?.[1];
          if (keyHex) connection = await database.open(name, keyHex);
          else await connection.exec(sql);
        },
        getFirstAsync: async (sql) =>
          sql === "PRAGMA cipher_version"
            ? { cipher_version: "4" }
            : (await connection.all(sql))[0],
        getAllAsync: (sql, params) => connection.all(sql, params),
        runAsync: (sql, params) => connection.run(sql, params),
        closeAsync: () => connection.close(),
      };
    },
  };
});

jest.mock("expo-secure-store", () => {
  const store = require("../../dev/fakes/secureStore").createFakeSecureStore();
  return {
    getItemAsync: store.getItem,
    setItemAsync: store.setItem,
    deleteItemAsync: store.deleteItem,
  };
});

jest.mock("expo-crypto", () => {
  const { getRandomValues, randomUUID } = require("node:crypto");
  return { getRandomValues, randomUUID };
});

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

const setBuildVariables = ({ options, functionsRegion, emulators }) =>
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: options.apiKey,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: options.projectId,
    EXPO_PUBLIC_FIREBASE_APP_ID: options.appId,
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: options.authDomain,
    EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION: functionsRegion,
    EXPO_PUBLIC_FIREBASE_EMULATOR_HOST: emulators.host,
    EXPO_PUBLIC_FIREBASE_EMULATOR_AUTH_PORT: String(emulators.authPort),
    EXPO_PUBLIC_FIREBASE_EMULATOR_FIRESTORE_PORT: String(emulators.firestorePort),
    EXPO_PUBLIC_FIREBASE_EMULATOR_FUNCTIONS_PORT: String(emulators.functionsPort),
  });

const loadRootComponent = () => {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  require("../../index");
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
};

// Outside the test, so that transforming the whole app does not count toward its timeout.
setBuildVariables(getFirebaseConfig());
const RootComponent = loadRootComponent();

afterAll(async () => {
  await Promise.all(getApps().map(deleteApp));
  rmSync(mockDatabaseDirectory, { recursive: true });
});

test("the phone entry opens on sign-in", async () => {
  render(<RootComponent />);

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
