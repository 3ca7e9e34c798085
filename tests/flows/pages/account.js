import { act, fireEvent, screen } from "@testing-library/react-native";

import { createPhone, pressButton, selectTab, submitSignInForm, typeText } from "../../support/app";
import { createOrganisation, createUser } from "../../support/backend";

export const PASSCODE = "0420";

const LOCK_DELAY_MS = 6 * 60_000;

export const createStaffUser = async (profile) =>
  createUser({ orgIds: [(await createOrganisation()).id], ...profile });

export const launchPhone = async () => {
  const phone = await createPhone();
  phone.launch();
  return phone;
};

export const waitForSignInForm = () => screen.findByLabelText("Password");

export const waitForCaseList = () => screen.findByLabelText("New case");

export const enterCode = (code) => typeText("6-digit code", code);

export const pressDigits = async (digits) => {
  for (const digit of digits) fireEvent.press(await screen.findByLabelText(digit));
};

export const choosePasscode = async (passcode) => {
  await pressDigits(passcode);
  await pressButton("Continue");
  await pressDigits(passcode);
};

/** A user's first sign-in on a phone, without quick unlock. */
export const signInFirstTime = async (user) => {
  await submitSignInForm(user);
  await pressButton("Not now");
  await waitForCaseList();
};

export const launchWithPasscode = async (user) => {
  const phone = await launchPhone();
  await submitSignInForm(user);
  await pressButton(/App passcode/);
  await choosePasscode(PASSCODE);
  await waitForCaseList();
  return phone;
};

export const launchWithBiometrics = async (user) => {
  const phone = await launchPhone();
  await submitSignInForm(user);
  await pressButton(/Face recognition/);
  await waitForCaseList();
  return phone;
};

export const returnAfterSixMinutes = ({ adapters }) =>
  act(async () => {
    adapters.appState.setState("background");
    adapters.clock.advance(LOCK_DELAY_MS);
    adapters.appState.setState("active");
  });

export const openSetting = async (name) => {
  await selectTab("Settings");
  await pressButton(name);
};

export const openSignOutSheet = async () => {
  await openSetting("Sign out");
  await screen.findByText("Sign out of Laurel?");
};

export const confirmSignOut = async () => {
  await pressButton("Sign out");
  await waitForSignInForm();
};

export const signOut = async () => {
  await openSignOutSheet();
  await confirmSignOut();
};
