import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, pressButton, typeText } from "../support/app";
import { createTeam } from "../support/mutations";
import { openCase, readServerRecord, saveVitals } from "./pages/caseDetail";

let team, ruthCaseId;

// The server then rejects a date of birth in 2001.
const backdateDeath = (caseId) =>
  team.staff.apply({
    mutationType: "updateVitals",
    caseId,
    changedFields: { dod: "2000-01-01" },
    baseValues: { dod: "2025-01-01" },
  });

const saveDateOfBirth = async (name) => {
  await openCase(name);
  await saveVitals({ "Date of birth": "June 1, 2001" });
  await pressButton("Back");
};

// Ruth's rejection arrives, and is opened, while Margaret's correction has unsaved input.
beforeEach(async () => {
  team = await createTeam();
  const margaretCaseId = await team.director.createCase({ dod: "2025-01-01" });
  ruthCaseId = await team.director.createCase({
    firstName: "Ruth",
    lastName: "Takahashi",
    dod: "2025-01-01",
  });
  const phone = await launchSignedIn(team.director);
  await screen.findByRole("button", { name: "Sync: Everything is synced" });
  await phone.goOffline();
  await saveDateOfBirth("Margaret O’Neill");
  await backdateDeath(margaretCaseId);
  await phone.goOnline();
  await pressButton("Review");
  await pressButton("Close");

  await phone.goOffline();
  await saveDateOfBirth("Ruth Takahashi");
  await backdateDeath(ruthCaseId);
  await openCase("Margaret O’Neill");
  await pressButton("Review Vitals");
  await pressButton("Correct and send");
  await screen.findByRole("button", { name: "Save and send" });
  await typeText("Cause of death", "Heart failure");

  await phone.goOnline();
  await pressButton("Review");
  await pressButton("Correct and send");
  await screen.findByRole("button", { name: "Save and send" });
});

test("a correction saves none of the input typed for another case", async () => {
  await typeText("Date of birth", "June 1, 1921");
  await pressButton("Save and send");

  const readVitals = () => readServerRecord(ruthCaseId, "vitals");
  await waitFor(async () => expect(await readVitals()).toMatchObject({ dob: "1921-06-01" }));
  expect(await readVitals()).not.toMatchObject({ causeOfDeath: "Heart failure" });
});

test("closing the second correction returns to the first, with its input", async () => {
  await pressButton("Close");

  expect(await screen.findByDisplayValue("Heart failure")).toBeOnTheScreen();
});
