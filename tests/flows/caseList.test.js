import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getPersonalPath } from "../../domain/paths";
import * as caseLabels from "../../src/components/cases/caseLabels";
import { CASE_PAGE_SIZE } from "../../src/services/caseList";
import { MAX_PIN_COUNT } from "../../src/services/pins";
import { launchSignedIn, pressButton, selectTab, submitSignInForm } from "../support/app";
import { createTeam, readServerDocument } from "../support/mutations";
import { createCaseSummaries, createCaseSummary } from "../support/sampleCases";
import { writeServerDocuments } from "../support/serverDocuments";
import {
  findCaseRow,
  getCaseLabels,
  openCaseRow,
  runCaseAction,
  searchCaseList,
  selectSort,
  waitForCaseDetail,
  waitForCaseNames,
} from "./pages/caseList";

const BY_DATE = ["Walter Greene", "Samuel Adeyemi", "Eleanor Kowalski"];
const BY_NAME = ["Samuel Adeyemi", "Walter Greene", "Eleanor Kowalski"];

const createSampleCases = (orgId) =>
  [
    { firstName: "Walter", lastName: "Greene", dod: "2025-01-08" },
    { firstName: "Samuel", lastName: "Adeyemi", dod: "2025-01-07", caseType: "cremation" },
    { firstName: "Eleanor", lastName: "Kowalski", dod: "2025-01-06", status: "pending" },
    { firstName: "Henri", lastName: "Bélanger", dod: "2025-01-05", status: "closed" },
  ].map((fields, index) => createCaseSummary(orgId, `${orgId}-${index}`, fields));

const createPin = (orgId, userId, caseId) => ({
  path: getPersonalPath("pins", userId, caseId),
  userId,
  orgId,
  caseId,
  isDeleted: false,
  pinnedAt: Date.now(),
  updatedAt: Date.now(),
  version: 1,
});

const launchWithCases = async () => {
  const team = await createTeam();
  const cases = createSampleCases(team.orgId);
  await writeServerDocuments(cases);
  const phone = await launchSignedIn(team.director);
  await waitForCaseNames(BY_DATE);
  return { ...team, cases, phone };
};

const scrollCaseList = (y) =>
  fireEvent.scroll(screen.getByTestId("case-list"), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });

afterEach(() => jest.restoreAllMocks());

describe("the saved view", () => {
  test("cards sorted by name are shown again after a relaunch", async () => {
    const { phone } = await launchWithCases();
    await pressButton("Show as cards");
    await selectSort("Name");
    await waitForCaseNames(BY_NAME);

    await phone.relaunch();

    await waitForCaseNames(BY_NAME);
    expect(screen.getByText("Died Jan 8, 2025")).toBeOnTheScreen();
  });

  test("it stays on the phone after a sign-out", async () => {
    const { staff } = await launchWithCases();
    await selectSort("Name");

    await selectTab("Settings");
    await pressButton(/^Sign out/);
    await screen.findByText("Sign out of Laurel?");
    await pressButton("Sign out");
    await submitSignInForm(staff);
    await pressButton("Not now");

    await waitForCaseNames(BY_NAME);
  });
});

describe("pins", () => {
  test("a pinned case moves to the top, and back to its sorted place when unpinned", async () => {
    await launchWithCases();

    await openCaseRow("Eleanor Kowalski");
    await pressButton("Pin case");
    await pressButton("Back");
    await waitForCaseNames(["Eleanor Kowalski", "Walter Greene", "Samuel Adeyemi"]);

    await runCaseAction("Eleanor Kowalski", "Unpin case");
    await waitForCaseNames(BY_DATE);
  });

  test("a pin made offline reaches the server", async () => {
    const { phone, director, cases } = await launchWithCases();
    await phone.goOffline();
    await runCaseAction("Walter Greene", "Pin case");
    await screen.findByText("Pinned");

    await phone.goOnline();

    const path = getPersonalPath("pins", director.id, cases[0].id);
    await waitFor(async () =>
      expect(await readServerDocument(path)).toMatchObject({ isDeleted: false }),
    );
  });

  test("a 21st pin asks to unpin a case first", async () => {
    const { orgId, director } = await createTeam();
    const pinnedCases = createCaseSummaries(orgId, { caseCount: MAX_PIN_COUNT });
    const pins = pinnedCases.map(({ id }) => createPin(orgId, director.id, id));
    await writeServerDocuments([...pinnedCases, ...pins, ...createSampleCases(orgId)]);
    await launchSignedIn(director);
    await screen.findByText("Pinned");

    await searchCaseList("greene");
    await runCaseAction("Walter Greene", "Pin case");

    expect(await screen.findByText("Unpin a case first")).toBeOnTheScreen();
  });
});

describe("filters and search", () => {
  test("filters that exclude every case offer to show all cases", async () => {
    await launchWithCases();
    await pressButton("Sort and filter");
    await pressButton(/^Pre-need/, "checkbox");
    await pressButton("Done");

    await pressButton("Show all cases");

    await waitForCaseNames([...BY_DATE, "Henri Bélanger"]);
  });

  test("search finds a closed case despite a typo", async () => {
    await launchWithCases();

    await searchCaseList("velanger");

    await waitForCaseNames(["Henri Bélanger"]);
    expect(screen.getByText("Similar cases")).toBeOnTheScreen();
  });
});

test("a remote edit re-renders one row", async () => {
  const { staff, cases } = await launchWithCases();
  // Each render of a row formats its label once.
  const getCaseLabel = jest.spyOn(caseLabels, "getCaseLabel");

  await staff.apply({
    mutationType: "updateVitals",
    caseId: cases[1].id,
    documentId: "main",
    changedFields: { firstName: "Sam" },
    baseValues: { firstName: "Samuel" },
  });

  await findCaseRow("Sam Adeyemi");
  expect(getCaseLabel.mock.calls.map(([{ id }]) => id)).toEqual([cases[1].id]);
});

describe("a long list", () => {
  test("2,000 cases open without a network, and only the visible rows mount", async () => {
    const { orgId, director } = await createTeam();
    const cases = createCaseSummaries(orgId, { caseCount: 2000, openCount: 30 });
    cases.at(-1).lastName = "Kowalski";
    await writeServerDocuments(cases);
    const phone = await launchSignedIn(director);
    await pressButton("Closed", "checkbox");
    await searchCaseList("kowalski");
    await findCaseRow(`${cases.at(-1).firstName} Kowalski`);

    await phone.goOffline();
    await phone.relaunch();

    await findCaseRow("Alice Ashford");
    expect(getCaseLabels().length).toBeLessThan(CASE_PAGE_SIZE);
  });

  test("a later page stays in view after a case is opened and closed", async () => {
    const { orgId, director } = await createTeam();
    const cases = createCaseSummaries(orgId, { caseCount: CASE_PAGE_SIZE + 1 });
    await writeServerDocuments(cases);
    const lastCaseName = `${cases.at(-1).firstName} ${cases.at(-1).lastName}`;
    await launchSignedIn(director);
    await findCaseRow("Alice Ashford");
    scrollCaseList(1600);

    await openCaseRow(lastCaseName);
    await waitForCaseDetail();
    await pressButton("Back");

    expect(await findCaseRow(lastCaseName)).toBeOnTheScreen();
  });
});
