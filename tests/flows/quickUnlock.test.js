import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { getCaseTargetPath } from "../../domain/targetPath";
import { showToast } from "../../src/components/common/showToast";
import { pressButton, submitSignInForm, typeText } from "../support/app";
import { createTeam } from "../support/mutations";
import {
  createStaffUser,
  launchPhone,
  launchWithBiometrics,
  launchWithPasscode,
  openSignOutSheet,
  PASSCODE,
  pressDigits,
  returnAfterSixMinutes,
  signOut,
  waitForCaseList,
  waitForSignInForm,
} from "./pages/account";

const WRONG_PASSCODE = "1111";
const INCLUDE_HIDDEN = { includeHiddenElements: true };

test("after 6 minutes away the face prompt appears, and 3 failures lead to sign-in", async () => {
  const phone = await launchWithBiometrics(await createStaffUser());
  phone.adapters.biometrics.queueResults("failure", "failure", "failure");

  await returnAfterSixMinutes(phone);

  await screen.findByText("Not recognised. 2 attempts left.");
  await pressButton("Use face recognition");
  await screen.findByText("Not recognised. 1 attempt left.");
  await pressButton("Use face recognition");
  expect(await waitForSignInForm()).toBeOnTheScreen();
});

test("a relaunch prompts at once, and passing the prompt opens the case list", async () => {
  const phone = await launchWithBiometrics(await createStaffUser());
  const { biometrics } = phone.adapters;
  const promptCount = biometrics.getPromptCount();

  await phone.relaunch();

  await waitForCaseList();
  expect(biometrics.getPromptCount()).toBe(promptCount + 1);
});

test("the passcode unlocks offline and returns to the same screen with its unsaved text", async () => {
  const phone = await launchWithPasscode(await createStaffUser());
  await pressButton("New case");
  await typeText("Last name", "Bélanger");
  await phone.goOffline();
  await returnAfterSixMinutes(phone);
  expect(screen.queryByLabelText("Last name")).toBeNull();

  await pressDigits(PASSCODE);

  expect(await screen.findByLabelText("Last name")).toHaveDisplayValue("Bélanger");
});

test("the failure count survives a kill", async () => {
  const phone = await launchWithPasscode(await createStaffUser());
  await returnAfterSixMinutes(phone);
  await pressDigits(WRONG_PASSCODE);
  await screen.findByText("Wrong passcode. 2 attempts left.");
  await pressDigits(WRONG_PASSCODE);
  await screen.findByText("Wrong passcode. 1 attempt left.");

  await phone.relaunch();
  await pressDigits(WRONG_PASSCODE);

  expect(await screen.findByText("Quick unlock did not succeed")).toBeOnTheScreen();
});

test("after Switch user, the first user's passcode opens nothing", async () => {
  const { director, staff } = await createTeam();
  const phone = await launchWithPasscode(director);
  await returnAfterSixMinutes(phone);
  await pressButton("Switch user");
  await submitSignInForm(staff);
  await pressButton(/Face recognition/);
  await waitForCaseList();
  phone.adapters.biometrics.queueResults("interrupted");

  await phone.relaunch();

  await screen.findByText("Laurel is locked");
  expect(screen.getByText("Luis Ortega")).toBeOnTheScreen();
  expect(screen.queryByLabelText("0")).toBeNull();
});

test("offline, Switch user first says that signing in needs a connection", async () => {
  const phone = await launchWithPasscode(await createStaffUser());
  await phone.goOffline();
  await returnAfterSixMinutes(phone);

  await pressButton("Switch user");

  await screen.findByText("Signing in needs a connection");
  await pressButton("Switch user anyway");
  expect(await waitForSignInForm()).toBeOnTheScreen();
});

test("set-up recommends the app passcode, and is offered only once", async () => {
  const user = await createStaffUser();
  await launchPhone();
  await submitSignInForm(user);
  await screen.findByText("Recommended. Only you know it.");
  await pressButton("Not now");

  await signOut();
  await submitSignInForm(user);

  expect(await waitForCaseList()).toBeOnTheScreen();
});

describe("nothing shows through the lock", () => {
  test("an open sheet is invisible and out of a screen reader's reach", async () => {
    const phone = await launchWithPasscode(await createStaffUser());
    await openSignOutSheet();

    await returnAfterSixMinutes(phone);

    expect(screen.getByText("Sign out of Laurel?", INCLUDE_HIDDEN)).not.toBeVisible();
    expect(screen.queryByText("Sign out of Laurel?")).toBeNull();
  });

  test("a toast is neither shown nor announced", async () => {
    const phone = await launchWithPasscode(await createStaffUser());
    await returnAfterSixMinutes(phone);

    act(() => showToast({ title: "Margaret O’Neill" }));

    expect(screen.queryByText("Margaret O’Neill", INCLUDE_HIDDEN)).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith("Margaret O’Neill");
  });

  test("the native date picker is closed", async () => {
    const phone = await launchWithPasscode(await createStaffUser());
    await pressButton("New case");
    await pressButton("Pick Date of death");
    await screen.findByLabelText("Picker date");

    await returnAfterSixMinutes(phone);

    expect(screen.queryByLabelText("Picker date", INCLUDE_HIDDEN)).toBeNull();
  });

  test("a tapped notification opens only after the unlock", async () => {
    const { orgId, director } = await createTeam();
    const targetPath = getCaseTargetPath(await director.createCase(), "notes");
    const phone = await launchWithPasscode(director);
    await screen.findByText("Margaret O’Neill");
    await returnAfterSixMinutes(phone);

    const data = { userId: director.id, orgId, notificationId: "missing", targetPath };
    await act(async () => phone.adapters.pushGateway.emitOpen(data));

    expect(screen.queryByText("Service Details", INCLUDE_HIDDEN)).toBeNull();
    await pressDigits(PASSCODE);
    expect(await screen.findByRole("tab", { name: "Notes", selected: true })).toBeOnTheScreen();
  });

  test("the app switcher gets no picture of the cases", async () => {
    const { adapters } = await launchWithPasscode(await createStaffUser());

    act(() => adapters.appState.setState("background"));

    expect(adapters.screenPrivacy.isEnabled()).toBe(true);
    expect(screen.getByLabelText("New case", INCLUDE_HIDDEN)).not.toBeVisible();
  });
});
