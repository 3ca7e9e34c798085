import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, pressButton, selectTab, typeText } from "../support/app";
import { createTeam } from "../support/mutations";
import {
  chooseCaseAction,
  openCase,
  openVitalsForm,
  readServerRecord,
  saveVitals,
  submitRecordForm,
} from "./pages/caseDetail";

const SHEET_TITLE = "Changed by someone else";

let team, caseId, phone;

const editAsCoworker = (changedFields, baseValues) =>
  team.staff.apply({ mutationType: "updateVitals", caseId, changedFields, baseValues });

const waitForServerVitals = (expected) =>
  waitFor(async () => expect(await readServerRecord(caseId, "vitals")).toMatchObject(expected));

const waitUntilSynced = async () => {
  await pressButton("Back");
  await screen.findByRole("button", { name: "Sync: Everything is synced" });
};

const causeConflict = async () => {
  await openVitalsForm();
  await typeText("Place of death", "Mercy Hospice");
  await editAsCoworker({ placeOfDeath: "Mercy General" }, { placeOfDeath: "Home" });
  await pressButton("Save");
  await screen.findByText(SHEET_TITLE);
};

beforeEach(async () => {
  team = await createTeam();
  caseId = await team.director.createCase({ placeOfDeath: "Home" });
  phone = await launchSignedIn(team.director);
  await openCase();
  await selectTab("Vitals");
  await screen.findByText("Home");
});

test("the second save of one field shows both values with their authors", async () => {
  await causeConflict();

  expect(screen.getByRole("radio", { name: /Yours.*Mercy Hospice/ })).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: /Luis Ortega.*Mercy General/ })).toBeOnTheScreen();
});

test.each([
  ["Yours", "Mercy Hospice"],
  ["Luis Ortega", "Mercy General"],
])("choosing the value marked %s keeps it", async (caption, placeOfDeath) => {
  await causeConflict();

  await pressButton(new RegExp(caption), "radio");
  await pressButton("Keep selected");
  await waitUntilSynced();

  await waitForServerVitals({ placeOfDeath });
});

test("after a relaunch the conflict is reachable from the Sync screen", async () => {
  await causeConflict();

  await phone.relaunch();
  await pressButton("Sync: 1 change needs attention");
  await pressButton(/^Vitals/);

  expect(await screen.findByRole("radio", { name: /Yours.*Mercy Hospice/ })).toBeOnTheScreen();
});

test("after a relaunch the conflict is reachable from the case", async () => {
  await causeConflict();

  await phone.relaunch();
  await openCase();
  await pressButton("Review Vitals");

  expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
});

test("the case's row needs attention until the conflict is resolved", async () => {
  await causeConflict();
  await pressButton("Close");
  await pressButton("Back");
  await screen.findByRole("button", { name: /^Margaret O’Neill.*Needs attention/ });

  await openCase();
  await pressButton("Review Vitals");
  await pressButton("Keep selected");
  await waitUntilSynced();

  expect(screen.queryByText("Needs attention")).toBeNull();
});

test("a field in conflict asks for the choice before it can be edited again", async () => {
  await causeConflict();
  await pressButton("Close");
  await openVitalsForm();

  await pressButton("Review Place of death");
  await pressButton("Keep selected");
  await screen.findByDisplayValue("Mercy Hospice");
  await typeText("Place of death", "Mercy Hospice, Room 4");
  await submitRecordForm();
  await waitUntilSynced();

  await waitForServerVitals({ placeOfDeath: "Mercy Hospice, Room 4" });
});

test("the other fields stay editable while a conflict is open", async () => {
  await causeConflict();
  await pressButton("Close");

  await saveVitals({ "Cause of death": "Heart failure" });

  await waitForServerVitals({ causeOfDeath: "Heart failure" });
});

describe("with a rejected date of birth and a place of death in conflict", () => {
  beforeEach(async () => {
    await phone.goOffline();
    await saveVitals({ "Date of birth": "June 1, 2001" });
    await saveVitals({ "Place of death": "Mercy Hospice" });
    const { dod } = await readServerRecord(caseId, "vitals");
    await editAsCoworker(
      { dod: "2000-01-01", placeOfDeath: "Mercy General" },
      { dod, placeOfDeath: "Home" },
    );
    await phone.goOnline();
    await screen.findByText(SHEET_TITLE);
    await pressButton("Close");
    await openVitalsForm();
    await pressButton("Review Date of birth");
    await pressButton("Correct and send");
    await screen.findByRole("button", { name: "Save and send" });
  });

  test("the rejected field can be corrected and sent", async () => {
    await typeText("Date of birth", "June 1, 1921");
    await pressButton("Save and send");

    await waitForServerVitals({ dob: "1921-06-01" });
  });

  test("the correction takes no input for the field in conflict", async () => {
    expect(await screen.findByRole("button", { name: "Review Place of death" })).toBeOnTheScreen();
  });
});

test("the case menu asks for the choice before it changes a field in conflict", async () => {
  await phone.goOffline();
  await chooseCaseAction(/^Change case type/);
  await pressButton("Pre-need", "radio");
  await team.staff.apply({
    mutationType: "updateCase",
    caseId,
    changedFields: { caseType: "cremation" },
    baseValues: { caseType: "burial" },
  });
  await phone.goOnline();
  await screen.findByText(SHEET_TITLE);
  await pressButton("Close");

  await chooseCaseAction(/^Change case type/);

  expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
});

test("edits to different fields on two phones are both kept", async () => {
  await phone.goOffline();
  await saveVitals({ "Cause of death": "Heart failure" });
  await editAsCoworker({ placeOfDeath: "Mercy General" }, { placeOfDeath: "Home" });

  await phone.goOnline();

  await waitForServerVitals({ causeOfDeath: "Heart failure", placeOfDeath: "Mercy General" });
});

test("three offline saves of one field end on the last, without a conflict", async () => {
  await phone.goOffline();
  for (const place of ["Hospice", "Hospital", "Hospice"]) {
    await saveVitals({ "Place of death": place });
    await screen.findByText(place);
  }

  await phone.goOnline();
  await waitUntilSynced();

  await waitForServerVitals({ placeOfDeath: "Hospice", version: 4 });
});

test("a save whose response is lost applies once, without a conflict", async () => {
  await openVitalsForm();
  await typeText("Place of death", "Mercy Hospice");

  phone.network.dropNextResponse();
  await submitRecordForm();
  await waitUntilSynced();

  await waitForServerVitals({ placeOfDeath: "Mercy Hospice", version: 2 });
});

test("an edit that waits while its case is closed stays on the phone with the reason", async () => {
  await phone.goOffline();
  await saveVitals({ "Cause of death": "Heart failure" });
  await team.director.apply({
    mutationType: "updateCase",
    caseId,
    changedFields: { status: "closed" },
    baseValues: { status: "active" },
  });

  await phone.goOnline();
  await pressButton("Review Vitals");

  expect(await screen.findByText("Heart failure")).toBeOnTheScreen();
  expect(screen.getByText(/^This case is closed\. A director.*system\.$/)).toBeOnTheScreen();
});
