import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, pressButton, typeText } from "../support/app";
import { createTeamWithTaggedCase, createTrackedCase } from "../support/custody";
import { readServerRecord } from "./pages/caseDetail";
import { openScanWithTags, openTracking, scanTag, waitForTag } from "./pages/custody";

const PACEMAKER_ERROR = "Cremation can go ahead only if the answer is No or Removed";

const launchWithCremationCase = async (pacemaker) => {
  const margaret = await createTeamWithTaggedCase({ caseType: "cremation" });
  const { caseId, director } = margaret;
  await director.apply(
    { mutationType: "updateDemographics", caseId, changedFields: { disposition: "Cremation" } },
    { mutationType: "updateIntake", caseId, changedFields: { pacemaker } },
  );
  return { margaret, phone: await launchSignedIn(margaret.staff) };
};

const openChecklist = async () => {
  await openTracking();
  await pressButton("Send to cremation");
  await screen.findByText("Cremation checklist");
};

const scanForChecklist = async (phone, code) => {
  await pressButton("Scan the decedent’s tag");
  await scanTag(phone, code);
};

const confirmDocuments = async () => {
  for (const name of [/^Authorisation/, /^Permit/, /^Belongings/]) {
    await pressButton(name, "checkbox");
  }
};

const submitChecklist = () => pressButton("Send to cremation");

test("the scan result shows the care alerts", async () => {
  const { margaret, phone } = await launchWithCremationCase("yes");
  await openScanWithTags();

  await scanTag(phone, margaret.code);

  await screen.findByText("Remove before cremation");
});

test("a check-in at a crematory goes through the checklist, offline too", async () => {
  const { margaret, phone } = await launchWithCremationCase("yes");
  await openScanWithTags();
  await phone.goOffline();
  await scanTag(phone, margaret.code);

  await pressButton("Crematory", "radio");
  await pressButton("Continue to cremation checklist");
  await scanForChecklist(phone, margaret.code);
  await pressButton("Removed", "radio");
  await confirmDocuments();
  await submitChecklist();
  await screen.findByText("Sent to cremation");
  await phone.goOnline();

  await waitForTag(margaret, { status: "sentToCremation", isInCare: true });
  await waitFor(async () =>
    expect((await readServerRecord(margaret.caseId, "intake")).pacemaker).toBe("removed"),
  );
});

test("releasing a decedent who is to be cremated goes through the checklist", async () => {
  const { margaret, phone } = await launchWithCremationCase("no");
  await openScanWithTags();
  await scanTag(phone, margaret.code);

  await pressButton("Release");
  await scanForChecklist(phone, margaret.code);
  await confirmDocuments();
  await typeText("Crematory", "Willamette Crematory");
  await submitChecklist();

  await waitForTag(margaret, { lastLocation: "Willamette Crematory", isInCare: false });
});

test("a blank pacemaker answer stops the checklist", async () => {
  const { margaret, phone } = await launchWithCremationCase(null);
  await openChecklist();
  await scanForChecklist(phone, margaret.code);
  await confirmDocuments();

  await submitChecklist();

  await screen.findByText(PACEMAKER_ERROR);
});

test("another person's tag stops the checklist and names that person", async () => {
  const { margaret, phone } = await launchWithCremationCase("no");
  const walter = await createTrackedCase(margaret, { firstName: "Walter", lastName: "Greene" });
  await margaret.director.apply(walter.createAssignment());
  await openScanWithTags("Walter Greene");
  await scanTag(phone, margaret.code);
  await pressButton("Release");
  await scanForChecklist(phone, walter.code);
  await confirmDocuments();

  await submitChecklist();

  await screen.findByText("Scan the tag on the decedent");
  expect(screen.getByText(/belongs to Walter Greene/)).toBeOnTheScreen();
});

test("a checklist that is reopened asks for the scan again", async () => {
  const { margaret, phone } = await launchWithCremationCase("no");
  await openChecklist();
  await scanForChecklist(phone, margaret.code);
  await confirmDocuments();

  await pressButton("Close");
  await pressButton("Send to cremation");

  await screen.findByText("Your unsaved changes were restored.");
  expect(screen.getByRole("button", { name: "Scan the decedent’s tag" })).toBeOnTheScreen();
});

test("cremated remains are received onto the same case", async () => {
  const { margaret, phone } = await launchWithCremationCase("no");
  await margaret.staff.apply(margaret.createCremation());
  await openTracking();

  await pressButton("Receive cremated remains");
  await pressButton("Scan tag");
  await scanTag(phone, "URN-1");
  await typeText("Disc number", "20417");
  await typeText("Container", "Walnut urn");
  await pressButton("Chapel", "radio");
  await pressButton("Receive remains");

  await waitForTag(margaret, { caseId: margaret.caseId, discNumber: "20417" }, "URN-1");
});
