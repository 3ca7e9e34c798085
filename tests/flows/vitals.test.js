import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, pressButton, pressText, selectTab, typeText } from "../support/app";
import { createTeam } from "../support/mutations";
import {
  openCase,
  openVitalsForm,
  readServerRecord,
  saveVitals,
  submitRecordForm,
} from "./pages/caseDetail";

const launchOnCase = async (organisationOverrides) => {
  const team = await createTeam(organisationOverrides);
  const caseId = await team.director.createCase({ placeOfDeath: "Home" });
  const phone = await launchSignedIn(team.director);
  await openCase();
  return { ...team, caseId, phone };
};

const waitForServerVitals = (caseId, expected) =>
  waitFor(async () => expect(await readServerRecord(caseId, "vitals")).toMatchObject(expected));

test("in Canada, an ID type without a number is refused beside the field", async () => {
  await launchOnCase({ country: "CA" });
  await openVitalsForm();

  await pressButton("ID type");
  await pressButton("Passport", "radio");
  await pressButton("Save");

  expect(await screen.findByText("Required with an ID type")).toBeOnTheScreen();
});

test("in the US, the form has neither ID type nor ID number", async () => {
  await launchOnCase({ country: "US" });

  await openVitalsForm();

  expect(screen.queryAllByText(/^ID (type|number)$/)).toEqual([]);
});

test("typed values reach the server normalised", async () => {
  const { caseId } = await launchOnCase();

  await saveVitals({ "Date of birth": "12 Mar 1941", SSN: "536 90 4399" });

  await waitForServerVitals(caseId, { dob: "1941-03-12", govIdNumber: "536904399" });
});

test("an SSN is masked until it is tapped", async () => {
  await launchOnCase();
  await saveVitals({ SSN: "536-90-4399" });

  await pressText("•••-••-4399");

  expect(await screen.findByText("536-90-4399")).toBeOnTheScreen();
});

test("a field that a coworker clears becomes blank", async () => {
  const { staff, caseId } = await launchOnCase();
  await selectTab("Vitals");
  await screen.findByText("Home");

  await staff.apply({
    mutationType: "updateVitals",
    caseId,
    changedFields: { placeOfDeath: null },
    baseValues: { placeOfDeath: "Home" },
  });

  await waitFor(() => expect(screen.queryByText("Home")).toBeNull());
});

test("unsaved text survives a kill", async () => {
  const { phone } = await launchOnCase();
  await openVitalsForm();
  await typeText("Cause of death", "Heart failure");

  await phone.relaunch();
  await openCase();
  await openVitalsForm();

  expect(await screen.findByDisplayValue("Heart failure")).toBeOnTheScreen();
});

test("a coworker's edit fills the untouched field and spares the one being typed in", async () => {
  const { staff, caseId } = await launchOnCase();
  await openVitalsForm();
  await typeText("Place of death", "Mercy Hosp");

  await staff.apply({
    mutationType: "updateVitals",
    caseId,
    changedFields: { placeOfDeath: "Mercy General", middleName: "Anne" },
    baseValues: { placeOfDeath: "Home", middleName: null },
  });

  await screen.findByDisplayValue("Anne");
  expect(screen.getByLabelText("Place of death")).toHaveDisplayValue("Mercy Hosp");
});

test("a change refused for another phone's date can be corrected and sent", async () => {
  const { staff, caseId, phone } = await launchOnCase();
  await openVitalsForm();
  await phone.goOffline();
  await typeText("Date of birth", "June 1, 2024");
  await submitRecordForm();
  await staff.apply({
    mutationType: "updateVitals",
    caseId,
    changedFields: { dod: "2024-01-01" },
    baseValues: { dod: "2025-01-08" },
  });
  await phone.goOnline();

  await pressButton("Review Vitals");
  await pressButton("Correct and send");
  await typeText("Date of birth", "June 1, 1924");
  await pressButton("Save and send");

  await waitForServerVitals(caseId, { dob: "1924-06-01", dod: "2024-01-01" });
});
