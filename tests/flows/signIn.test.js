import { fireEvent, screen } from "@testing-library/react-native";

import { launchSignedIn, pressButton, submitSignInForm, typeText } from "../support/app";
import {
  createOrganisation,
  createUser,
  getAdmin,
  getFirebaseConfig,
  waitUntil,
} from "../support/backend";
import { enableTwoFactor, getCurrentCode, getExpiredCode } from "../support/twoFactor";
import {
  createStaffUser,
  enterCode,
  launchPhone,
  returnAfterSixMinutes,
  waitForCaseList,
  waitForSignInForm,
} from "./pages/account";

const listResetRecipients = async () => {
  const { emulators, options } = getFirebaseConfig();
  const response = await fetch(
    `http://${emulators.host}:${emulators.authPort}/emulator/v1/projects/${options.projectId}/oobCodes`,
  );
  return (await response.json()).oobCodes.map(({ email }) => email);
};

test("with two-factor on, a wrong code shows Code invalid and the right code opens Home", async () => {
  const user = await createStaffUser();
  await enableTwoFactor(user);
  await launchPhone();
  await submitSignInForm(user);

  await enterCode(getExpiredCode());
  expect(await screen.findByText("Code invalid")).toBeOnTheScreen();

  await enterCode(getCurrentCode());
  await pressButton("Not now");
  expect(await waitForCaseList()).toBeOnTheScreen();
});

test("blank fields each get a message", async () => {
  await launchPhone();

  await pressButton("Sign in");

  expect(await screen.findByText("Enter your email")).toBeOnTheScreen();
  expect(screen.getByText("Enter your password")).toBeOnTheScreen();
});

test("a wrong password is reported and the typed text is kept", async () => {
  const { email } = await createUser({ orgIds: [] });
  await launchPhone();

  await submitSignInForm({ email, password: "mistyped" });

  expect(await screen.findByText("The email or password is incorrect.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(email);
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("mistyped");
});

test("submitting twice signs in once", async () => {
  const user = await createUser({ orgIds: [] });
  const phone = await launchPhone();
  const openDatabase = jest.spyOn(phone.adapters.database, "open");
  await submitSignInForm(user);

  fireEvent(screen.getByLabelText("Password"), "submitEditing");

  await screen.findByText("No organisation");
  await phone.kill();
  expect(openDatabase.mock.calls.filter(([name]) => name.includes(user.id))).toHaveLength(1);
});

test("an email with capitals and surrounding spaces is accepted", async () => {
  const user = await createUser({ orgIds: [] });
  await launchPhone();

  await submitSignInForm({ ...user, email: ` ${user.email.toUpperCase()} ` });

  expect(await screen.findByText("Sign out")).toBeOnTheScreen();
});

test("offline, sign-in says that it needs a connection", async () => {
  const phone = await launchPhone();
  await phone.goOffline();

  await submitSignInForm({ email: "dana@example.com", password: "any-password" });

  expect(await screen.findByText("Sign-in needs a connection")).toBeOnTheScreen();
});

test("an account without a user document is told to ask an administrator", async () => {
  const user = await createUser({ orgIds: [] });
  await getAdmin().firestore.doc(`users/${user.id}`).delete();
  await launchPhone();

  await submitSignInForm(user);

  expect(await screen.findByText(/This account is not set up yet/)).toBeOnTheScreen();
});

test("Forgot password sends a reset link to the typed email", async () => {
  const { email } = await createUser({ orgIds: [] });
  await launchPhone();
  await typeText("Email", email);

  await pressButton("Forgot password?");
  await pressButton("Send link");

  await screen.findByText("Check your email");
  expect(await listResetRecipients()).toContain(email);
});

test("a password reset does not reveal that an email is unknown", async () => {
  await launchPhone();
  await pressButton("Forgot password?");

  await typeText("Email", "nobody@example.com");
  await pressButton("Send link");

  expect(await screen.findByText("Check your email")).toBeOnTheScreen();
});

test("the chosen one of several organisations opens, also after an offline relaunch", async () => {
  const maple = await createOrganisation();
  const birch = await createOrganisation({ name: "Birch Hill Chapel" });
  const phone = await launchPhone();
  await submitSignInForm(await createUser({ orgIds: [maple.id, birch.id] }));
  await pressButton(/Birch Hill Chapel/);
  await pressButton("Not now");
  await waitForCaseList();

  await phone.goOffline();
  await phone.relaunch();

  await waitForCaseList();
  expect(screen.getByText("Birch Hill Chapel")).toBeOnTheScreen();
});

test("a user without an organisation is told so", async () => {
  await launchPhone();

  await submitSignInForm(await createUser({ orgIds: [] }));

  expect(await screen.findByText("No organisation")).toBeOnTheScreen();
});

test("a missing database key leads to sign-in with a notice", async () => {
  const user = await createStaffUser();
  const phone = await launchSignedIn(user);
  await phone.kill();
  await phone.adapters.secureStore.deleteItem(`databaseKey.user-${user.id}.db`);

  phone.launch();

  await waitForSignInForm();
  expect(screen.getByText(/The data saved on this phone could not be opened/)).toBeOnTheScreen();
});

test("a restored phone without any key shows the same notice", async () => {
  const phone = await launchPhone();
  await waitForSignInForm();
  expect(screen.queryByText("Please sign in again")).toBeNull();
  await phone.kill();
  await phone.adapters.secureStore.deleteItem("databaseKey.device.db");

  phone.launch();

  expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
});

test("an account that was disabled is signed out at the next launch", async () => {
  const user = await createStaffUser();
  const phone = await launchSignedIn(user);
  await phone.kill();
  await getAdmin().auth.updateUser(user.id, { disabled: true });

  phone.launch();

  expect(await screen.findByText("Please sign in again")).toBeOnTheScreen();
});

test("a password change elsewhere signs the user out on return to the app", async () => {
  const user = await createStaffUser();
  const phone = await launchSignedIn(user);
  // Auth compares a token's age with the change in whole seconds.
  const signInSecond = Math.floor(Date.now() / 1000);
  await waitUntil(() => Math.floor(Date.now() / 1000) > signInSecond);
  await getAdmin().auth.updateUser(user.id, { password: "another-password" });

  await returnAfterSixMinutes(phone);

  expect(await screen.findByText("Please sign in again")).toBeOnTheScreen();
});
