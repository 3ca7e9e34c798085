import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, pressButton, selectTab, submitSignInForm } from "../support/app";
import { createOrganisation, createUser } from "../support/backend";
import {
  choosePasscode,
  createStaffUser,
  launchPhone,
  launchWithPasscode,
  openSetting,
  PASSCODE,
  pressDigits,
  returnAfterSixMinutes,
  waitForCaseList,
} from "./pages/account";

test("Settings shows the profile and the version", async () => {
  const user = await createStaffUser({ displayName: "Priya Raman", role: "admin" });
  await launchSignedIn(user);

  await selectTab("Settings");

  for (const text of ["Priya Raman", "Administrator", user.email, "Laurel 1.0.0-dev"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("switching organisation opens the other one's case list", async () => {
  const maple = await createOrganisation();
  const birch = await createOrganisation({ name: "Birch Hill Chapel" });
  await launchPhone();
  await submitSignInForm(await createUser({ orgIds: [maple.id, birch.id] }));
  await pressButton(/Maple Grove/);
  await pressButton("Not now");

  await openSetting(/Switch organisation/);
  await pressButton(/Birch Hill Chapel/, "radio");

  await waitForCaseList();
  expect(screen.getByText("Birch Hill Chapel")).toBeOnTheScreen();
});

test("a changed passcode of 6 digits unlocks", async () => {
  const phone = await launchWithPasscode(await createStaffUser());
  await openSetting(/App passcode/);
  await pressButton("Change passcode");
  await choosePasscode("135790");
  await screen.findByText("Passcode saved");

  await returnAfterSixMinutes(phone);
  await pressDigits("135790");

  expect(await screen.findByText("Two-factor sign-in")).toBeOnTheScreen();
});

test("a confirmation that differs starts the passcode again", async () => {
  await launchPhone();
  await submitSignInForm(await createStaffUser());
  await pressButton(/App passcode/);
  await pressDigits(PASSCODE);
  await pressButton("Continue");

  await pressDigits("1111");

  expect(await screen.findByText("The passcodes did not match")).toBeOnTheScreen();
  expect(screen.getByText("Choose a passcode")).toBeOnTheScreen();
});

test("turning the passcode off stops the lock", async () => {
  const phone = await launchWithPasscode(await createStaffUser());
  await openSetting(/App passcode/);
  await pressButton("Turn off passcode");
  await screen.findByText(/^Off. Recommended/);

  await returnAfterSixMinutes(phone);

  expect(screen.getByText("Two-factor sign-in")).toBeVisible();
});

test("with both methods on, the passcode unlocks after a dismissed prompt", async () => {
  const phone = await launchWithPasscode(await createStaffUser());
  await selectTab("Settings");
  fireEvent(await screen.findByLabelText("Face recognition"), "valueChange", true);
  await waitFor(() => expect(screen.getByLabelText("Face recognition")).toBeChecked());
  phone.adapters.biometrics.queueResults("failure");
  await returnAfterSixMinutes(phone);
  await screen.findByText(/^Not recognised/);

  await pressDigits(PASSCODE);

  expect(await screen.findByText("Two-factor sign-in")).toBeOnTheScreen();
});
