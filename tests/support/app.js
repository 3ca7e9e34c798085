import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { getReactNativePersistence } from "firebase/auth";

import App from "../../App";
import { createFakeCamera } from "../../dev/fakes/camera";
import FakeDatePicker from "../../dev/fakes/FakeDatePicker";
import { createAccountStore } from "../../src/services/account/accountStore";
import { revokeCreatedUsers } from "./backend";
import { createDevice } from "./device";

const openPhones = new Set();

// Tracks open connections, so that a relaunch can wait until the previous run has closed them.
const trackConnections = (database, openConnections) => ({
  ...database,
  open: async (name, keyHex) => {
    const connection = await database.open(name, keyHex);
    openConnections.add(connection);
    const close = async () => {
      await connection.close();
      openConnections.delete(connection);
    };
    return { ...connection, close };
  },
});

/** A device that runs the real App. One phone is on screen at a time; all close after the test. */
export const createPhone = async () => {
  const device = await createDevice({
    camera: createFakeCamera(),
    DatePicker: FakeDatePicker,
    createAuthPersistence: getReactNativePersistence,
  });
  const openConnections = new Set();
  device.adapters.database = trackConnections(device.adapters.database, openConnections);
  let view = null;

  const launch = () => {
    view = render(<App adapters={device.adapters} firebaseConfig={device.firebaseConfig} />);
  };

  const kill = async () => {
    view?.unmount();
    view = null;
    await waitFor(() => expect(openConnections.size).toBe(0));
  };

  const phone = {
    ...device,
    launch,
    kill,
    relaunch: async () => {
      await kill();
      launch();
    },
    goOffline: () => act(async () => device.goOffline()),
    goOnline: () => act(async () => device.goOnline()),
    close: async () => {
      await kill();
      await device.close();
    },
  };
  openPhones.add(phone);
  return phone;
};

afterEach(async () => {
  for (const phone of openPhones) await phone.close();
  openPhones.clear();
  await revokeCreatedUsers();
});

export const pressButton = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const pressText = async (text) => fireEvent.press(await screen.findByText(text));

export const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const selectTab = (name) => pressButton(name, "tab");

export const submitSignInForm = async ({ email, password }) => {
  await typeText("Email", email);
  await typeText("Password", password);
  await pressButton("Sign in");
};

// signIn.test.js covers the screens. Rendering them again for every test would double its time.
const signInWithoutScreens = async (phone, user) => {
  const account = createAccountStore(phone);
  await account.start();
  await account.actions.submitPassword(user);
  await account.state.getSnapshot().quickUnlock.declineSetUp();
  await account.close();
};

/** A new phone on which `user`, who has one organisation, has reached the case list. */
export const launchSignedIn = async (user) => {
  const phone = await createPhone();
  await signInWithoutScreens(phone, user);
  phone.launch();
  await screen.findByRole("button", { name: "New case" });
  return phone;
};
