import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, pressButton } from "../support/app";
import { createTeamWithTaggedCase } from "../support/custody";
import { readServerRecord } from "./pages/caseDetail";
import { openScanWithTags, openTracking, scanTag } from "./pages/custody";

const setDisposition = ({ director, caseId }, disposition) =>
  director.apply({
    mutationType: "updateDemographics",
    caseId,
    changedFields: { disposition },
    baseVersion: Number.MAX_SAFE_INTEGER,
  });

const launchAndScan = async (trackedCase) => {
  const phone = await launchSignedIn(trackedCase.staff);
  await openScanWithTags();
  await scanTag(phone, trackedCase.code);
  return phone;
};

const saveDisposition = async (disposition, saveLabel = "Save and continue") => {
  await pressButton(disposition, "radio");
  await pressButton(saveLabel);
};

test("Tracking asks for a blank disposition instead of offering cremation", async () => {
  const margaret = await createTeamWithTaggedCase({ caseType: "burial" });
  await launchSignedIn(margaret.staff);
  await openTracking();
  await screen.findByText("Record the disposition");
  expect(screen.queryByText("Send to cremation")).not.toBeOnTheScreen();

  await pressButton("Record the disposition");
  await saveDisposition("Burial", "Save");

  await waitFor(async () =>
    expect(await readServerRecord(margaret.caseId, "demographics")).toMatchObject({
      disposition: "Burial",
    }),
  );
});

test("a release asks for a blank disposition, and cremation leads to the checklist", async () => {
  const phone = await launchAndScan(await createTeamWithTaggedCase({ caseType: "cremation" }));
  await phone.goOffline();

  await pressButton("Release");
  await saveDisposition("Cremation");

  await screen.findByText("Cremation checklist");
});

test("a release does not continue until a disposition is chosen", async () => {
  await launchAndScan(await createTeamWithTaggedCase());

  await pressButton("Release");
  await pressButton("Save and continue");

  await screen.findByText("Choose the disposition");
});

test("a decedent can be released to a coroner before the disposition is known", async () => {
  await launchAndScan(await createTeamWithTaggedCase());

  await pressButton("Release");
  await pressButton("Release to a coroner or another funeral home");

  await screen.findByRole("button", { name: "Record release" });
});

test("a check-in at a crematory is refused for a decedent who is to be buried", async () => {
  const margaret = await createTeamWithTaggedCase();
  await setDisposition(margaret, "Burial");
  await launchAndScan(margaret);

  await pressButton("Crematory", "radio");
  await pressButton("Continue to cremation checklist");

  await screen.findByText("Do not cremate");
  expect(screen.queryByText("Send to cremation")).not.toBeOnTheScreen();
});

test("a coworker's change to burial stops a checklist that is open", async () => {
  const margaret = await createTeamWithTaggedCase();
  await setDisposition(margaret, "Cremation");
  await launchSignedIn(margaret.staff);
  await openTracking();
  await pressButton("Send to cremation");
  await screen.findByText("1. Identity");

  await setDisposition(margaret, "Burial");

  await screen.findByText("Do not cremate");
});
