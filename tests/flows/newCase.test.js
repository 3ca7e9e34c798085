import { screen } from "@testing-library/react-native";

import { launchSignedIn, pressButton } from "../support/app";
import { getAdmin } from "../support/backend";
import { createTeam, listServerDocuments } from "../support/mutations";
import {
  fillFields,
  fillNewCaseForm,
  findCaseRow,
  openCaseRow,
  submitCaseForm,
  waitForCaseDetail,
} from "./pages/caseList";

const EMPTY_TITLE = /^No cases yet/;

const launchEmpty = async () => {
  const team = await createTeam();
  const phone = await launchSignedIn(team.director);
  await screen.findByText(EMPTY_TITLE);
  return { ...team, phone };
};

const saveAndReturnToList = async () => {
  await submitCaseForm();
  await waitForCaseDetail();
  await pressButton("Back");
};

const findSyncedRow = (name, status) =>
  screen.findByRole("button", {
    name: new RegExp(`^${name}, \\d{4}-\\d{4}, Dana Whitlock, ${status}`),
  });

test("a case created offline waits as a draft, then syncs and becomes active", async () => {
  const { phone } = await launchEmpty();
  await phone.goOffline();

  await fillNewCaseForm("Burial", {
    "First name": "Ruth",
    "Last name": "Takahashi",
    "Date of death": "January 8, 2025",
  });
  await saveAndReturnToList();
  await screen.findByRole("button", { name: /^Ruth Takahashi, Waiting to sync, .*Draft$/ });
  await phone.goOnline();

  expect(await findSyncedRow("Ruth Takahashi", "Active")).toBeOnTheScreen();
});

test("a case type and a last name are enough for a draft", async () => {
  await launchEmpty();

  await fillNewCaseForm("Cremation", { "Last name": "Takahashi" });
  await saveAndReturnToList();

  expect(await findSyncedRow("Takahashi", "Draft")).toBeOnTheScreen();
});

test("bad input gets a message beside each field and keeps its text", async () => {
  await launchEmpty();
  await pressButton("New case");
  await fillFields({ "Date of death": "1987-02-29" });

  await submitCaseForm();

  expect(await screen.findAllByRole("alert")).toHaveLength(3);
  expect(screen.getByLabelText("Date of death")).toHaveDisplayValue("1987-02-29");
});

test("a pre-need case saves no date of death", async () => {
  const { orgId } = await launchEmpty();
  await fillNewCaseForm("Burial", { "Last name": "Castellano", "Date of death": "2025-01-08" });

  await pressButton(/^Pre-need/, "radio");
  expect(screen.queryByLabelText("Date of death")).toBeNull();
  await saveAndReturnToList();

  await findSyncedRow("Castellano", "Draft");
  expect(await listServerDocuments("cases", { orgId })).toMatchObject([
    { caseType: "pre-need", dod: null },
  ]);
});

describe("when a pre-need case has the same name", () => {
  const submitSameName = async () => {
    const { director } = await createTeam();
    await director.createCase({ caseType: "pre-need", dod: null });
    await launchSignedIn(director);
    await findCaseRow("Margaret O’Neill");
    await fillNewCaseForm("Burial", { "First name": "Margaret", "Last name": "Oneill" });
    await submitCaseForm();
    await screen.findByText("A case has this name");
  };

  test("it can be opened in place of saving", async () => {
    await submitSameName();

    await openCaseRow("Margaret O’Neill");

    await waitForCaseDetail();
    expect(await screen.findByRole("heading", { name: "Margaret O’Neill" })).toBeOnTheScreen();
  });

  test("a separate case can still be created", async () => {
    await submitSameName();

    await pressButton("Create a separate case");
    await waitForCaseDetail();
    await pressButton("Back");

    expect(await findSyncedRow("Margaret Oneill", "Draft")).toBeOnTheScreen();
  });
});

describe("a new case that the server refuses", () => {
  beforeEach(async () => {
    const { phone, orgId } = await launchEmpty();
    await phone.goOffline();
    await fillNewCaseForm("Burial", { "Last name": "Takahashi" });
    await submitCaseForm();
    await waitForCaseDetail();
    const caseTypes = [{ id: "cremation", name: "Cremation", isPreNeed: false }];
    await getAdmin().firestore.doc(`organisations/${orgId}`).update({ caseTypes });
    await phone.goOnline();
    await screen.findByText("A change was not accepted");
  });

  test("is not shown as waiting to sync", async () => {
    expect(await screen.findByText(/^Not synced/)).toBeOnTheScreen();
    expect(screen.queryByText(/Waiting to sync/)).toBeNull();
  });

  test("opens from its toast", async () => {
    await pressButton("Review");

    expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
  });

  test("closes when it is discarded", async () => {
    await pressButton("Review New case");

    await pressButton("Discard");
    await pressButton("Discard change");

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });
});
