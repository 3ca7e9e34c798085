import { act, screen, waitFor } from "@testing-library/react-native";

import { resetEnrolment } from "../../scripts/provisioning/resetEnrolment";
import { launchSignedIn, pressButton, submitSignInForm } from "../support/app";
import { getAdmin } from "../support/backend";
import { readServerDocument } from "../support/mutations";
import { enableTwoFactor, getCurrentCode, getExpiredCode, getNextCode } from "../support/twoFactor";
import { waitUntil } from "../support/waitUntil";
import {
  createStaffUser,
  enterCode,
  launchPhone,
  openSetting,
  waitForCaseList,
  waitForSignInForm,
} from "./pages/account";

const isTwoFactorEnabled = async ({ id }) =>
  (await readServerDocument(`users/${id}`)).twoFactorEnabled;

let user;

beforeEach(async () => {
  user = await createStaffUser();
});

const launchAtCodeScreen = async () => {
  await enableTwoFactor(user);
  const phone = await launchPhone();
  await submitSignInForm(user);
  await screen.findByText("Enter your code");
  return phone;
};

const launchWithSecondFactor = async () => {
  await launchAtCodeScreen();
  await enterCode(getCurrentCode());
  await pressButton("Not now");
  await waitForCaseList();
};

/** Opens the enrolment screen, and returns the phone with the secret that "Copy key" gives. */
const launchAtEnrolment = async () => {
  const phone = await launchSignedIn(user);
  await openSetting(/Two-factor sign-in/);
  await pressButton("Copy key");
  await screen.findByText("Key copied");
  return { phone, secret: phone.adapters.clipboard.copiedTexts[0] };
};

test("a pasted code with a space in it signs in", async () => {
  await launchAtCodeScreen();
  const code = getCurrentCode();

  await enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText("Set up quick unlock")).toBeOnTheScreen();
});

test("killing the app at the code screen returns to sign-in", async () => {
  const phone = await launchAtCodeScreen();

  await phone.relaunch();

  expect(await waitForSignInForm()).toBeOnTheScreen();
});

test("the fifth wrong code shows the wait, and entry resumes when it ends", async () => {
  const phone = await launchAtCodeScreen();
  await getAdmin().firestore.doc(`totpSecrets/${user.id}`).update({ failureCount: 4 });

  await enterCode(getExpiredCode());

  await screen.findByText(/^Try again in (5:00|4:5\d)$/);
  expect(screen.getByLabelText("6-digit code")).toHaveProp("readOnly", true);
  act(() => phone.adapters.clock.advance(5 * 60_000));
  await waitFor(() => expect(screen.getByLabelText("6-digit code")).toHaveProp("readOnly", false));
});

test("Open authenticator hands over the secret that is shown as text", async () => {
  const { phone, secret } = await launchAtEnrolment();

  await pressButton("Open authenticator");

  expect(screen.getByText(secret.match(/.{4}/g).join(" "))).toBeOnTheScreen();
  expect(phone.adapters.links.requests).toEqual([
    { type: "url", url: expect.stringMatching(`^otpauth://totp/.*secret=${secret}`) },
  ]);
});

test("a first valid code switches two-factor on, and this phone goes on syncing", async () => {
  const { secret } = await launchAtEnrolment();

  await enterCode(getCurrentCode(secret));

  await screen.findByText("Two-factor sign-in is on");
  expect(await isTwoFactorEnabled(user)).toBe(true);
  const { orgIds } = await readServerDocument(`users/${user.id}`);
  const organisation = getAdmin().firestore.doc(`organisations/${orgIds[0]}`);
  // The emulator never delivers a commit that coincides with a listener's start, so it is repeated.
  await waitUntil(async () => {
    await organisation.update({ name: "Birch Hill", updatedAt: Date.now() });
    return screen.queryByText("Birch Hill");
  });
  expect(screen.getByText("Birch Hill")).toBeOnTheScreen();
});

test("a code switches two-factor off", async () => {
  await launchWithSecondFactor();
  await openSetting(/Two-factor sign-in/);

  await enterCode(getNextCode());

  await screen.findByText("Two-factor sign-in is off");
  expect(await isTwoFactorEnabled(user)).toBe(false);
});

test("a reset signs the lost phone out", async () => {
  await launchWithSecondFactor();

  await resetEnrolment(getAdmin(), user.email);

  expect(await screen.findByText("Please sign in again")).toBeOnTheScreen();
});
