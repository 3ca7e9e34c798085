import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, pressButton, selectTab } from "../support/app";
import { createTeam, listServerDocuments, readServerDocument } from "../support/mutations";
import { openCase, submitRecordForm } from "./pages/caseDetail";
import { fillFields, fillNewCaseForm, submitCaseForm, waitForCaseDetail } from "./pages/caseList";

const CALLER = {
  Caller: "Claire O’Neill",
  "Caller’s phone": "(416) 555-0134",
  "Relationship or role": "Daughter",
};

const startFirstCallOffline = async () => {
  const { orgId, director } = await createTeam();
  const phone = await launchSignedIn(director);
  await screen.findByText(/^No cases yet/);
  await phone.goOffline();
  await fillNewCaseForm("Cremation", { "Last name": "O’Neill" });
  await pressButton(/First call and care alerts/);
  return { orgId, phone };
};

const markCallerAsFamily = () => pressButton("The caller is family", "switch");

const waitForServerCase = (orgId) =>
  waitFor(async () => {
    const [caseSummary] = await listServerDocuments("cases", { orgId });
    expect(caseSummary).toBeDefined();
    return caseSummary;
  });

test("a first call saved offline reaches the server with its family caller", async () => {
  const { orgId, phone } = await startFirstCallOffline();
  await fillFields({ ...CALLER, "Access notes": "Two flights of stairs" });
  await markCallerAsFamily();
  await submitCaseForm();
  await waitForCaseDetail();

  await phone.goOnline();

  const { path } = await waitForServerCase(orgId);
  expect(await readServerDocument(`${path}/intake/main`)).toMatchObject({
    callerName: "Claire O’Neill",
    accessNotes: "Two flights of stairs",
  });
  expect(await listServerDocuments(`${path}/family`)).toMatchObject([
    { name: "Claire O’Neill", relationship: "Daughter", phone: expect.stringContaining("0134") },
  ]);
});

test("a family caller is on the Family tab without a connection", async () => {
  await startFirstCallOffline();
  await fillFields({ Caller: "Claire O’Neill" });
  await markCallerAsFamily();
  await submitCaseForm();

  await selectTab("Family");

  expect(await screen.findByText("Claire O’Neill")).toBeOnTheScreen();
});

test("a caller who is not family is not saved as a contact", async () => {
  const { orgId, phone } = await startFirstCallOffline();
  await fillFields({ Caller: "Nurse Okafor" });
  await submitCaseForm();
  await waitForCaseDetail();

  await phone.goOnline();

  const { path } = await waitForServerCase(orgId);
  expect(await listServerDocuments(`${path}/family`)).toEqual([]);
});

test("a family caller needs a name", async () => {
  await startFirstCallOffline();
  await markCallerAsFamily();

  await submitCaseForm();

  expect(await screen.findByRole("alert", { name: /^Enter a name/ })).toBeOnTheScreen();
});

test("a care alert shows on the case card without a connection", async () => {
  await startFirstCallOffline();
  await pressButton(/^Pacemaker or implant/);
  await pressButton("Yes", "radio");
  await submitCaseForm();
  await waitForCaseDetail();

  await pressButton("Back");
  await pressButton("Show as cards");

  expect(await screen.findByRole("button", { name: /^O’Neill,.*Pacemaker/ })).toBeOnTheScreen();
});

test("an unfinished first call is still there after a relaunch", async () => {
  const { phone } = await startFirstCallOffline();
  await fillFields(CALLER);

  await phone.relaunch();
  await pressButton("New case");

  expect(await screen.findByDisplayValue("Claire O’Neill")).toBeOnTheScreen();
});

describe("a caller who is marked as family later", () => {
  const createCaseWithCaller = async () => {
    const { director } = await createTeam();
    const caseId = await director.createCase();
    await director.apply({
      mutationType: "updateIntake",
      caseId,
      documentId: "main",
      changedFields: { callerName: "Claire O’Neill" },
      baseValues: { callerName: null },
    });
    return { director, caseId };
  };

  const saveCallerAsFamily = async (user, caseId) => {
    await launchSignedIn(user);
    await openCase();
    await pressButton("Edit first call");
    await markCallerAsFamily();
    await submitRecordForm();
    await waitFor(async () =>
      expect(await readServerDocument(`cases/${caseId}/intake/main`)).toMatchObject({
        isCallerFamily: true,
      }),
    );
  };

  test("becomes a family contact", async () => {
    const { director, caseId } = await createCaseWithCaller();

    await saveCallerAsFamily(director, caseId);

    expect(await listServerDocuments(`cases/${caseId}/family`)).toMatchObject([
      { name: "Claire O’Neill" },
    ]);
  });

  test("is not added again when a contact has that name", async () => {
    const { director, caseId } = await createCaseWithCaller();
    await director.apply({
      mutationType: "addContact",
      caseId,
      documentId: "claire",
      changedFields: { name: "Claire O'Neill" },
    });

    await saveCallerAsFamily(director, caseId);

    expect(await listServerDocuments(`cases/${caseId}/family`)).toHaveLength(1);
  });
});
