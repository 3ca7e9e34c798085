import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Timestamp } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";

import { pressButton, selectTab, typeText } from "../support/app";
import { getAdmin } from "../support/backend";
import { createTrackedCase } from "../support/custody";
import { createTeam } from "../support/mutations";
import { readServerRecord, submitRecordForm } from "./pages/caseDetail";
import { createRecordEdit, launchOnOverview } from "./pages/overview";

const FIRST_CALL = {
  callerName: "Nurse Okafor",
  callerPhone: "(416) 555-0134",
  removalAddress: { street: "72 Larch Ave", city: "Portland" },
};

let team;

const createInformant = (caseId) => ({
  mutationType: "addContact",
  caseId,
  documentId: randomUUID(),
  changedFields: {
    name: "Claire O’Neill",
    relationship: "Daughter",
    phone: "(503) 555-0172",
    isInformant: true,
  },
});

const launchWithRecord = async (collection, values) => {
  const caseId = await team.director.createCase();
  await team.director.apply(createRecordEdit(caseId, collection, values));
  return { caseId, phone: await launchOnOverview(team.director) };
};

const showAllMissingItems = () => pressButton(/^\d+ more$/);

const waitForServerRecord = (caseId, collection, expected) =>
  waitFor(async () => expect(await readServerRecord(caseId, collection)).toMatchObject(expected));

beforeEach(async () => {
  team = await createTeam();
});

test("Overview shows where the decedent is, the service, the informant and the latest note", async () => {
  const { caseId, createAssignment } = await createTrackedCase(team);
  await team.staff.apply(
    createAssignment({ location: "Cooler" }),
    createRecordEdit(caseId, "intake", FIRST_CALL),
    createRecordEdit(caseId, "service", { location: "St. Brendan’s" }),
    createInformant(caseId),
    {
      mutationType: "createNote",
      caseId,
      documentId: randomUUID(),
      changedFields: { body: "Clothing arrives tomorrow." },
    },
  );

  await launchOnOverview(team.director);

  await screen.findByText(/^In our care since/);
  await screen.findByText("Cooler");
  await screen.findByText("Service · St. Brendan’s");
  await screen.findByRole("button", { name: "Call Claire O’Neill" });
  await screen.findByText("Clothing arrives tomorrow.");
  expect(screen.queryByText("Removal address")).toBeNull();
});

test("before the removal, the first call offers directions and a call", async () => {
  const { phone } = await launchWithRecord("intake", FIRST_CALL);

  await pressButton("Directions");
  await pressButton("Call Nurse Okafor");

  expect(phone.adapters.links.requests).toEqual([
    { type: "directions", address: "72 Larch Ave, Portland" },
    { type: "url", url: "tel:+14165550134" },
  ]);
});

test("recording a pacemaker as removed clears its alert, offline", async () => {
  const { phone } = await launchWithRecord("intake", { pacemaker: "yes" });
  await screen.findByText("Remove before cremation");
  await screen.findByText("Vitals worksheet");
  await phone.goOffline();

  await pressButton("Edit alert: Pacemaker");
  await pressButton("Pacemaker or implant");
  await pressButton("Removed", "radio");
  await submitRecordForm();

  await screen.findByText(/^Pacemaker removed/);
  expect(screen.queryByText("Remove before cremation")).toBeNull();
});

test("a missing certificate item opens its form, and Unknown counts as answered", async () => {
  await launchWithRecord("vitals", { sex: "Female" });
  await screen.findByLabelText("Certificate 3 of 20");

  await showAllMissingItems();
  await pressButton("Add Father’s name");
  await typeText("Father’s name", "Unknown");
  await submitRecordForm();

  await screen.findByLabelText("Certificate 4 of 20");
  expect(screen.queryByRole("button", { name: "Add Father’s name" })).toBeNull();
});

test("the informant and their address are reused without typing", async () => {
  const caseId = await team.director.createCase();
  await team.director.apply(
    createInformant(caseId),
    createRecordEdit(caseId, "intake", FIRST_CALL),
  );
  await launchOnOverview(team.director);

  await showAllMissingItems();
  await pressButton("Add Informant’s name");
  await pressButton("Choose Informant’s name from the family");
  await pressButton(/^Claire O’Neill/, "radio");
  await pressButton("Informant’s address: same as…");
  await pressButton(/^Removal address/, "radio");
  await submitRecordForm();

  await waitForServerRecord(caseId, "demographics", {
    informantName: "Claire O’Neill",
    informantRelationship: "Daughter",
    informantAddress: FIRST_CALL.removalAddress,
  });
});

test("a draft becomes active once its missing date of death is added", async () => {
  await team.director.createCase({ dod: null });
  await launchOnOverview(team.director);
  await screen.findByText("Still a draft");

  fireEvent.press(screen.getAllByRole("button", { name: "Add Date of death" })[0]);
  await typeText("Date of death", "January 8, 2025");
  await submitRecordForm();

  await screen.findByText("Active");
  expect(screen.queryByText("Still a draft")).toBeNull();
});

test("a pre-need case is not asked for a date of death", async () => {
  await team.director.createCase({ caseType: "pre-need", dod: null });

  await launchOnOverview(team.director);

  await showAllMissingItems();
  await screen.findByRole("button", { name: "Add Date of birth" });
  expect(screen.queryByRole("button", { name: "Add Date of death" })).toBeNull();
});

test("a case that is closed offers no edit", async () => {
  const { caseId } = await launchWithRecord("intake", { ...FIRST_CALL, pacemaker: "yes" });
  await screen.findByRole("button", { name: "Edit first call" });

  await team.director.apply({
    mutationType: "updateCase",
    caseId,
    changedFields: { status: "closed" },
    baseValues: { status: "active" },
  });

  await screen.findByText("This case is closed");
  await waitFor(() =>
    expect(screen.queryAllByRole("button", { name: /^(Add|Edit)/ }).length).toBe(0),
  );
});

describe("a case that holds only the specification's fields", () => {
  const VITALS = {
    firstName: "Margaret",
    lastName: "O’Neill",
    sex: "Female",
    dod: "2025-01-08",
    placeOfDeath: "Mercy Hospice",
  };
  let caseId;

  beforeEach(async () => {
    caseId = randomUUID();
    const { firestore } = getAdmin();
    const now = Timestamp.fromMillis(Date.now());
    const syncFields = { orgId: team.orgId, version: 1, updatedAt: now };
    await firestore.doc(`cases/${caseId}`).set({
      ...syncFields,
      caseNumber: "2025-0007",
      caseType: "burial",
      status: "active",
      directorId: team.director.id,
      createdAt: now,
    });
    await firestore.doc(`cases/${caseId}/vitals/main`).set({ ...syncFields, ...VITALS, caseId });
    await launchOnOverview(team.director, ".*2025-0007");
  });

  test("opens in every tab", async () => {
    const textByTab = {
      Overview: "3 of 20",
      Vitals: "Mercy Hospice",
      Demographics: "Heritage",
      "Service Details": "No service arranged yet",
      Family: "No messages yet",
      Notes: "No notes yet",
      Tasks: "No tasks",
      Tracking: "No tags yet",
    };

    for (const [tab, text] of Object.entries(textByTab)) {
      await selectTab(tab);
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test("has an empty history", async () => {
    await pressButton(/^History/);

    expect(await screen.findByText("No changes recorded yet")).toBeOnTheScreen();
  });

  test("can be saved from every form", async () => {
    const forms = [
      ["Vitals", "Edit vitals", "County of death", "vitals", "countyOfDeath"],
      ["Demographics", "Edit demographics", "Industry", "demographics", "industry"],
      ["Service Details", "Add service details", "Officiant", "service", "officiant"],
    ];
    for (const [tab, buttonName, label, collection, field] of forms) {
      await selectTab(tab);
      await pressButton(buttonName);
      await typeText(label, "Typed");
      await submitRecordForm();
      await waitForServerRecord(caseId, collection, { [field]: "Typed" });
    }
  });

  test("accepts a first call", async () => {
    await pressButton(/^First call and care/);
    await pressButton("Edit first call and care");
    await typeText("Access notes", "Side door");
    await pressButton("Save");

    await waitForServerRecord(caseId, "intake", { accessNotes: "Side door" });
  });
});
