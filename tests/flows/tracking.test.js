import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { REPEAT_INTERVAL_MS } from "../../domain/custody/readFilter";
import { getTagPath } from "../../domain/custody/tags";
import { launchSignedIn, pressButton, selectTab, typeText } from "../support/app";
import { createTeamWithTaggedCase, createTrackedCase } from "../support/custody";
import { createTeam, readServerDocument } from "../support/mutations";
import { chooseCaseAction, openCase } from "./pages/caseDetail";
import { fillNewCaseForm, findCaseRow, submitCaseForm, waitForCaseDetail } from "./pages/caseList";
import {
  assignScannedTag,
  checkInAt,
  openScanWithTags,
  openTracking,
  readFrames,
  scanTag,
  submitTypedCode,
  waitForTag,
} from "./pages/custody";

const launchWithTaggedCase = async (role = "staff") => {
  const margaret = await createTeamWithTaggedCase({ placeOfDeath: "Mercy Hospice" });
  return { margaret, phone: await launchSignedIn(margaret[role]) };
};

const findScanResult = () => screen.findByRole("heading", { name: "Margaret O’Neill" });

describe("Scan", () => {
  test("an unknown code is assigned, and scanning it again offers check-in", async () => {
    const team = await createTeam();
    await team.director.createCase({ placeOfDeath: "Mercy Hospice" });
    const phone = await launchSignedIn(team.staff);
    await selectTab("Scan");

    await scanTag(phone, "FH-00123");
    await assignScannedTag("Margaret O’Neill");
    await scanTag(phone, "FH-00123");

    await findScanResult();
    expect(screen.getByText(/^Case \d{4}-0001$/)).toBeOnTheScreen();
    expect(screen.getByText("Check in at…")).toBeOnTheScreen();
    expect(screen.getByText("Recording as Luis Ortega")).toBeOnTheScreen();
  });

  test("without camera permission it explains why, and manual entry finds the tag", async () => {
    const { margaret, phone } = await launchWithTaggedCase();
    phone.adapters.camera.setPermission("undetermined");
    phone.adapters.camera.setRequestResult("blocked");

    await selectTab("Scan");
    await screen.findByText("Camera access is off");
    await submitTypedCode(` ${margaret.code.toLowerCase()} `);

    await findScanResult();
  });

  test("permission granted in Settings starts the camera on return", async () => {
    const { phone } = await launchWithTaggedCase();
    const { camera, appState, links } = phone.adapters;
    camera.setPermission("blocked");
    await selectTab("Scan");
    await pressButton("Open Settings");

    camera.setPermission("granted");
    await act(async () => appState.setState("background"));
    await act(async () => appState.setState("active"));

    await waitFor(() => expect(camera.isScannerMounted()).toBe(true));
    expect(links.requests).toEqual([{ type: "settings" }]);
  });

  test("the camera stops when another tab is selected", async () => {
    const { phone } = await launchWithTaggedCase();
    await selectTab("Scan");
    await waitFor(() => expect(phone.adapters.camera.isScannerMounted()).toBe(true));

    await selectTab("Cases");

    await waitFor(() => expect(phone.adapters.camera.isScannerMounted()).toBe(false));
  });

  test("a misread between two good reads shows the right tag", async () => {
    const { margaret, phone } = await launchWithTaggedCase();
    await openScanWithTags();

    await readFrames(phone, [margaret.code, "FH-MISREAD", margaret.code]);

    await findScanResult();
  });

  test("the same code is ignored for 10 seconds", async () => {
    const { margaret, phone } = await launchWithTaggedCase();
    const { clock, haptics } = phone.adapters;
    await openScanWithTags();
    await scanTag(phone, margaret.code);
    await pressButton("Close");

    await scanTag(phone, margaret.code);
    expect(haptics.events).toEqual(["success"]);
    clock.advance(REPEAT_INTERVAL_MS);
    await scanTag(phone, margaret.code);

    await findScanResult();
  });

  test("a typed location is recorded", async () => {
    const { margaret, phone } = await launchWithTaggedCase();
    await openScanWithTags();
    await scanTag(phone, margaret.code);

    await pressButton("More");
    await pressButton("Check in at…");
    fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "Other…");
    await pressButton("Done");
    await typeText("Other location", " St. Brendan’s ");
    await pressButton("Check in at St. Brendan’s");

    await waitForTag(margaret, { lastLocation: "St. Brendan’s" });
  });

  test("a whole removal is recorded offline and then syncs", async () => {
    const team = await createTeam();
    const phone = await launchSignedIn(team.staff);
    await screen.findByText(/^No cases yet/);
    await phone.goOffline();

    await fillNewCaseForm("Burial", {
      "Last name": "Takahashi",
      "Place of death": "Mercy Hospice",
    });
    await submitCaseForm();
    await waitForCaseDetail();
    await pressButton("Back");
    await selectTab("Scan");
    await scanTag(phone, "FH-7");
    await assignScannedTag("Takahashi");
    await scanTag(phone, "FH-7");
    await checkInAt("Removal vehicle");
    await phone.goOnline();

    await waitFor(async () =>
      expect(await readServerDocument(getTagPath(team.orgId, "FH-7"))).toMatchObject({
        isInCare: true,
        lastLocation: "Removal vehicle",
        lastScanBy: team.staff.id,
      }),
    );
  });

  test("a code assigned twice names both people, and the scans move to a new tag", async () => {
    const team = await createTeam();
    const margaret = await createTrackedCase(team);
    const walter = await createTrackedCase(team, {
      firstName: "Walter",
      lastName: "Greene",
      placeOfDeath: "Mercy Hospice",
    });
    const phone = await launchSignedIn(team.staff);
    await findCaseRow("Walter Greene");
    await phone.goOffline();
    await selectTab("Scan");
    await scanTag(phone, margaret.code);
    await assignScannedTag("Walter Greene");
    await scanTag(phone, margaret.code);
    await checkInAt("Cooler");
    await team.director.apply(margaret.createAssignment());

    await phone.goOnline();
    await screen.findByText(`Tag ${margaret.code} was assigned twice`);
    await screen.findByText("Margaret O’Neill");
    await screen.findAllByText("Walter Greene");
    await pressButton("Use a new tag");
    await typeText("New tag code", "FH-NEW");
    await pressButton("Move entries to this tag");

    await waitForTag(walter, { caseId: walter.caseId, lastLocation: "Cooler" }, "FH-NEW");
    expect(await margaret.listEvents()).toHaveLength(1);
  });
});

describe("Tracking", () => {
  test("an item gets a generated code offline", async () => {
    const { phone } = await launchWithTaggedCase();
    await openTracking();
    await screen.findByText("Tagged at Removal vehicle");
    await phone.goOffline();

    await pressButton("Add to tracking");
    await pressButton("Generate a code");
    await screen.findByText(/^[A-Z\d]{6}$/);
    await typeText("Item", "Wristwatch");
    await pressButton("Chapel", "radio");
    await pressButton("Assign tag");

    await screen.findByText("Wristwatch tagged at Chapel");
  });

  test("an item starts at the decedent's location", async () => {
    await launchWithTaggedCase();
    await openTracking();
    await screen.findByText("Tagged at Removal vehicle");

    await pressButton("Add to tracking");

    await screen.findByRole("radio", { name: "Removal vehicle", checked: true });
  });

  test("an identity check says whether the tag matches, and records each result", async () => {
    const { margaret, phone } = await launchWithTaggedCase();
    await openTracking();
    await pressButton("Verify identity");

    await scanTag(phone, "FH-OTHER");
    await screen.findByRole("heading", { name: "Not a match" });
    await pressButton("Scan again");
    await scanTag(phone, margaret.code);
    await screen.findByRole("heading", { name: "Match" });

    await waitFor(async () =>
      expect(await margaret.listEvents()).toMatchObject([
        { type: "assignment" },
        { type: "verification", isMatch: false },
        { type: "verification", isMatch: true },
      ]),
    );
  });

  test("a decedent is released to a family contact", async () => {
    const { margaret } = await launchWithTaggedCase();
    await margaret.director.apply({
      mutationType: "addContact",
      caseId: margaret.caseId,
      documentId: "claire",
      changedFields: { name: "Claire O’Neill", relationship: "Daughter" },
    });
    await margaret.director.apply({
      mutationType: "updateDemographics",
      caseId: margaret.caseId,
      changedFields: { disposition: "Burial" },
    });
    await openTracking();

    await pressButton(/^Decedent/);
    await pressButton("Release");
    await pressButton("Choose Released to from the family");
    await pressButton(/^Claire O’Neill/, "radio");
    await pressButton("Record release");

    await waitFor(async () =>
      expect((await margaret.listEvents()).at(-1)).toMatchObject({
        recipientName: "Claire O’Neill",
        recipientRelationship: "Daughter",
      }),
    );
  });

  test("voiding the assignment keeps the entry and frees the tag", async () => {
    const { margaret } = await launchWithTaggedCase();
    await openTracking();

    await pressButton(/^Tagged at Removal vehicle/);
    await pressButton("Void this entry");
    await typeText("Reason", "Wrong case");
    await pressButton("Void entry");

    await screen.findByText("Voided");
    await waitForTag(margaret, { caseId: null, isInCare: false });
  });

  test("closing a case lists what is still in care", async () => {
    const { margaret } = await launchWithTaggedCase("director");
    await openCase();

    await chooseCaseAction(/^Close case/);

    await screen.findByText(new RegExp(margaret.code));
  });

  test.each([
    ["Print QR labels", "print", "<svg"],
    ["Share custody record as PDF", "share", "Removal vehicle"],
  ])("%s hands the document to the phone", async (action, type, expectedText) => {
    const { phone } = await launchWithTaggedCase();
    await openTracking();

    await pressButton("Print");
    await pressButton(action);

    await waitFor(() =>
      expect(phone.adapters.printer.jobs).toMatchObject([
        { type, html: expect.stringContaining(expectedText) },
      ]),
    );
  });
});

test("In our care warns when two people share a last name", async () => {
  const { margaret } = await launchWithTaggedCase();
  const sean = await createTrackedCase(margaret, { firstName: "Seán" });
  await margaret.director.apply(sean.createAssignment({ location: "Cooler" }));

  await selectTab("Scan");
  await pressButton("In our care");

  await screen.findByText("2 people named O’Neill");
  expect(screen.getByRole("heading", { name: "Cooler · 1" })).toBeOnTheScreen();
  expect(screen.getByText("5 hours")).toBeOnTheScreen();
});
