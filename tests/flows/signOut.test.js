import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { screen, waitFor } from "@testing-library/react-native";

import { removeMembership } from "../../scripts/provisioning/saveUser";
import { openUserDatabase } from "../../src/storage/openDatabase";
import { launchSignedIn, pressButton, submitSignInForm, typeText } from "../support/app";
import { getAdmin, waitUntil } from "../support/backend";
import { createTeam, listServerDocuments } from "../support/mutations";
import { enableTwoFactor, getCurrentCode } from "../support/twoFactor";
import {
  confirmSignOut,
  createStaffUser,
  enterCode,
  launchWithPasscode,
  openSignOutSheet,
  returnAfterSixMinutes,
  signInFirstTime,
  signOut,
} from "./pages/account";
import { fillNewCaseForm, submitCaseForm, waitForCaseDetail } from "./pages/caseList";

const CACHED_NAME = "Takahashi";
const UNSENT_NAME = "Kowalski";

let orgId;
let director;
let staff;

beforeEach(async () => {
  ({ orgId, director, staff } = await createTeam());
});

const launchWithCachedCase = async (launch = launchSignedIn) => {
  await director.createCase({ firstName: "Ruth", lastName: CACHED_NAME });
  const phone = await launch(director);
  await screen.findByText(`Ruth ${CACHED_NAME}`);
  return phone;
};

const launchWithUnsentCase = async () => {
  const phone = await launchSignedIn(director);
  await phone.goOffline();
  await fillNewCaseForm("Burial", { "Last name": UNSENT_NAME });
  await submitCaseForm();
  await waitForCaseDetail();
  await pressButton("Back");
  return phone;
};

const waitForServerCase = () =>
  waitUntil(async () => (await listServerDocuments("cases", { orgId }))[0]);

/** Kills the app, opens the director's database with its key, and returns every row as text. */
const dumpDatabase = async (phone) => {
  await phone.kill();
  const database = await openUserDatabase(phone.adapters, director.id);
  const rows = [];
  for (const { name } of await database.all("SELECT name FROM sqlite_master WHERE type='table'")) {
    rows.push(...(await database.all(`SELECT * FROM ${name}`)));
  }
  await database.close();
  return JSON.stringify(rows).toLowerCase();
};

describe("the cache", () => {
  test("shows no decedent's name in the raw bytes of the files while signed in", async () => {
    const phone = await launchWithCachedCase();

    const rawText = readdirSync(phone.directory)
      .map((fileName) => readFileSync(join(phone.directory, fileName), "latin1"))
      .join("");

    expect(rawText.toLowerCase().includes(CACHED_NAME.toLowerCase())).toBe(false);
    expect(await dumpDatabase(phone)).toContain(CACHED_NAME.toLowerCase());
  });

  test("is erased by sign out, with the token", async () => {
    const phone = await launchWithCachedCase();

    await signOut();

    const dump = await dumpDatabase(phone);
    expect(dump).not.toContain(CACHED_NAME.toLowerCase());
    expect(dump).not.toContain("refreshtoken");
  });

  test("is erased when another user signs in after Switch user", async () => {
    const phone = await launchWithCachedCase(launchWithPasscode);
    await returnAfterSixMinutes(phone);
    await pressButton("Switch user");

    await signInFirstTime(staff);

    expect(await dumpDatabase(phone)).not.toContain(CACHED_NAME.toLowerCase());
  });

  test("is erased at the next contact after a removal from the organisation", async () => {
    const phone = await launchWithCachedCase();
    await phone.goOffline();
    await removeMembership(getAdmin(), { orgId, userId: director.id });

    await phone.goOnline();

    await screen.findByText("No organisation");
    expect(await dumpDatabase(phone)).not.toContain(CACHED_NAME.toLowerCase());
  });
});

test("sign out keeps the list view for the next user", async () => {
  await launchWithCachedCase();
  await pressButton("Pending", "checkbox");
  await screen.findByRole("checkbox", { name: "Pending", checked: false });

  await signOut();
  await signInFirstTime(staff);

  expect(await screen.findByRole("checkbox", { name: "Pending" })).not.toBeChecked();
});

describe("an unsent change", () => {
  test("is counted on the confirmation and on Sign-in", async () => {
    await launchWithUnsentCase();

    await openSignOutSheet();
    expect(await screen.findByText("1 change not sent yet")).toBeOnTheScreen();

    await confirmSignOut();
    expect(screen.getByText("1 change not sent yet")).toBeOnTheScreen();
  });

  test("reaches the server in its author's name after sign out and a relaunch", async () => {
    const phone = await launchWithUnsentCase();
    await signOut();
    await phone.relaunch();
    await screen.findByText("1 change not sent yet");

    await phone.goOnline();

    expect(await waitForServerCase()).toMatchObject({
      lastName: UNSENT_NAME,
      createdBy: director.id,
    });
    await waitFor(() => expect(screen.queryByText("1 change not sent yet")).toBeNull());
    expect(await dumpDatabase(phone)).not.toContain("refreshtoken");
  });

  test("that cannot be sent is kept, and the next user does not see it", async () => {
    const phone = await launchWithUnsentCase();
    await signOut();
    await enableTwoFactor(director);
    await phone.goOnline();
    await screen.findByText("1 change kept on this phone");

    await signInFirstTime(staff);

    await screen.findByText(/No cases yet/);
    expect(await dumpDatabase(phone)).toContain(UNSENT_NAME.toLowerCase());
  });

  test("is sent after the new sign-in that two-factor set-up elsewhere forces", async () => {
    const phone = await launchWithUnsentCase();
    await enableTwoFactor(director);
    await phone.goOnline();
    await screen.findByText("Please sign in again");

    await submitSignInForm(director);
    await enterCode(getCurrentCode());

    expect(await waitForServerCase()).toMatchObject({ lastName: UNSENT_NAME });
  });
});

test("unsaved form text outlasts a forced sign-in", async () => {
  const user = await createStaffUser();
  await launchSignedIn(user);
  await pressButton("New case");
  await typeText("Last name", UNSENT_NAME);
  await enableTwoFactor(user);
  await screen.findByText("Please sign in again");

  await submitSignInForm(user);
  await enterCode(getCurrentCode());
  await pressButton("New case");

  expect(await screen.findByDisplayValue(UNSENT_NAME)).toBeOnTheScreen();
});
