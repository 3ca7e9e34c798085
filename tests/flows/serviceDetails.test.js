import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, pressButton, selectTab, typeText } from "../support/app";
import { createMention } from "../support/mentions";
import { createTeam } from "../support/mutations";
import { openCase, readServerRecord, submitRecordForm } from "./pages/caseDetail";
import { pickMention } from "./pages/notes";

let director, staff, caseId, phone;

const waitForServerService = (expected) =>
  waitFor(async () => expect(await readServerRecord(caseId, "service")).toMatchObject(expected));

beforeEach(async () => {
  ({ director, staff } = await createTeam({ timeZone: "America/St_Johns" }));
  caseId = await director.createCase();
  phone = await launchSignedIn(director);
  await openCase();
  await selectTab("Service Details");
  await pressButton("Add service details");
});

test("a coworker mentioned in Service Details gets a notification that opens them", async () => {
  await typeText("Notes", "Hearse: @");
  await pickMention("Luis Ortega");
  await submitRecordForm();
  await waitForServerService({ mentionIds: [staff.id] });
  await phone.kill();

  await launchSignedIn(staff);
  await selectTab(/^Notifications/);
  await pressButton(/Dana Whitlock mentioned you/);

  await screen.findByRole("tab", { name: "Service Details", selected: true });
  expect(await screen.findByText("Hearse: @Luis Ortega")).toBeOnTheScreen();
});

test("the time is entered and shown in the organisation's time zone", async () => {
  await typeText("Service date", "January 14, 2027");
  await typeText("Service time", "11 am");
  await submitRecordForm();

  expect(await screen.findByText("11:00 AM Newfoundland Standard Time")).toBeOnTheScreen();
  await waitForServerService({ serviceAt: Date.UTC(2027, 0, 14, 14, 30) });
});

test("keeping one's own notes in a conflict keeps their mentions too", async () => {
  await typeText("Notes", "Ask @lu");
  await pickMention("Luis Ortega");
  await staff.apply({
    mutationType: "updateService",
    caseId,
    changedFields: { notes: "@Dana Whitlock leads", mentions: [createMention(director)] },
  });

  await pressButton("Save");
  await pressButton("Keep selected");

  await waitForServerService({ notes: "Ask @Luis Ortega", mentions: [createMention(staff, 4)] });
});
