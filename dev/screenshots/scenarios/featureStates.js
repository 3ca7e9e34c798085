// The states that need a second phone, a failing server or a case that the phone has not fetched.
import { randomUUID } from "node:crypto";

import { getTaskPath } from "../../../domain/task.js";
import { storeInboundMessage } from "../../../functions/src/portal/inboundMessage.js";
import { createSeeder, HOUR_MS } from "../../seed/seeder.js";
import { createSteps } from "../featureSteps.js";

const ORG_ID = "alder-creek";
const DETAIL_FETCH_URL = /\/v1\/projects\/.+\/documents/;
// It gets more than one page of notes, messages and history.
const LONG_CASE = { id: "doris-greene", name: "Doris", documentCount: 34 };
const SCROLL_COUNT = 10;
const SCROLL_INTERVAL_MS = 200;
const CASE_TABS = ["Overview", "Service Details", "Family", "Notes", "Tasks", "Tracking"];

const applyChanges = ({ firestore }, authorId, changes, time = Date.now()) =>
  createSeeder({ firestore }).apply(
    authorId,
    time,
    ...changes.map((change) => ({ orgId: ORG_ID, changedFields: {}, ...change })),
  );

const createOwnTask = (documentId, title, caseId = null) => ({
  mutationType: "createTask",
  caseId,
  documentId,
  changedFields: { title, assigneeId: "owen" },
});

// A listener would deliver documents written just now, and leave no older page to fetch.
const backdateDocuments = async ({ firestore }, time) => {
  const batch = firestore.batch();
  for (const collection of ["notes", "messages"]) {
    const { docs } = await firestore.collection(`cases/${LONG_CASE.id}/${collection}`).get();
    for (const { ref } of docs) batch.update(ref, { updatedAt: new Date(time) });
  }
  await batch.commit();
};

const seedDocuments = async (admin) => {
  const { id: caseId, documentCount } = LONG_CASE;
  const time = Date.now() - HOUR_MS;
  const indexes = Array.from({ length: documentCount }, (_, index) => index + 1);
  const notes = indexes.map((index) => ({
    mutationType: "createNote",
    caseId,
    documentId: `note-${index}`,
    createdAt: time - documentCount + index,
    changedFields: { body: `Visitor ${index} signed the register.` },
  }));
  await applyChanges(admin, "owen", notes, time);
  for (const index of indexes) {
    const sentAt = time + index;
    const message = {
      id: randomUUID(),
      caseId,
      senderName: "Paul",
      body: `Photo ${index}`,
      sentAt,
    };
    await storeInboundMessage(admin.firestore, message, sentAt);
  }
  await backdateDocuments(admin, time);
  await applyChanges(admin, "dana", [
    createOwnTask("deleted", "Polish the hearse"),
    createOwnTask("uncached", "Renew the van’s permit"),
    createOwnTask("closing", "Return the photographs", "arthur-lindqvist"),
  ]);
};

// A virtualised list draws its later rows only as it is scrolled.
const scrollToText = async (page, text, deltaY) => {
  const target = page.getByText(text).last();
  await page.mouse.move(190, 500);
  for (let index = 0; index < SCROLL_COUNT; index += 1) {
    await page.mouse.wheel(0, deltaY);
    await page.waitForTimeout(SCROLL_INTERVAL_MS);
  }
  await target.evaluate((element) => element.scrollIntoView({ block: "center" }));
};

const captureTabs = async ({ capture }, { press }, state) => {
  for (const tab of CASE_TABS) {
    await press(tab, "tab");
    await capture(`${state}-${tab.split(" ")[0].toLowerCase()}`);
  }
};

const captureOlderPageFailure = async ({ page, capture, expectError }, { press, openCase }) => {
  await openCase(LONG_CASE.name);
  expectError(/net::ERR_FAILED|RPC 'RunQuery'|RPC_ERROR/);
  await page.route(DETAIL_FETCH_URL, (route) => route.abort());
  await press("Notes", "tab");
  await scrollToText(page, "Older notes could not be loaded", 2000);
  await capture("notes-older-failed");
  await press("Back");
  await page.unroute(DETAIL_FETCH_URL);
};

const captureOlderPages = async ({ page, capture, setOffline }, steps) => {
  const { press, openCase, waitForText } = steps;

  await openCase(LONG_CASE.name);
  await press(/^History/);
  await waitForText(/^Today$/);
  await scrollToText(page, "Show older changes", 2000);
  await capture("history-older");
  await setOffline(true);
  await press("Show older changes");
  await steps.revealText("Older changes need a connection");
  await capture("history-older-offline");
  await press("Back");
  await press("Notes", "tab");
  await scrollToText(page, "Older notes need a connection", 2000);
  await capture("notes-older-offline");
  await press("Family", "tab");
  await scrollToText(page, "Older messages need a connection", -2000);
  await capture("family-older-offline");
};

const captureNoteConflict = async ({ page, capture, setOffline, admin }, steps) => {
  const { press, fill, waitForText } = steps;
  await press("Back");
  await steps.openCase(LONG_CASE.name);
  await press("Notes", "tab");
  await page
    .getByRole("button", { name: /^Options for your note/ })
    .first()
    .click();
  await press(/^Edit note/);
  await fill("Note", "The last visitor left at eight.");
  await press("Save");
  await applyChanges(admin, "owen", [
    {
      mutationType: "editNote",
      caseId: LONG_CASE.id,
      documentId: `note-${LONG_CASE.documentCount}`,
      changedFields: { body: "The last visitor left at nine, and took the register home." },
      baseVersion: Number.MAX_SAFE_INTEGER,
    },
  ]);
  await setOffline(false);
  await waitForText("Keep selected");
  await capture("notes-conflict");
  await press("Close");
  await capture("notes-conflict-card");
  await press("Review");
  await press("Keep selected");
  await press("Back");
};

const captureUnfetchedCases = async (context, steps) => {
  const { page, setOffline } = context;
  await steps.openCase("Curtis");
  await captureTabs(context, steps, "read-only");
  await steps.press("Back");

  await setOffline(true);
  await steps.openCase("Marchetti");
  await captureTabs(context, steps, "unavailable");
  // The requests are never answered, so the tabs stay in their loading state.
  await page.route(DETAIL_FETCH_URL, () => {});
  await setOffline(false);
  await captureTabs(context, steps, "loading");
};

const captureTaskStates = async ({ page, capture, setOffline, admin }, steps) => {
  const { press, waitForText } = steps;

  await press("Tasks", "tab");
  await press(/^Polish the hearse/);
  await applyChanges(admin, "dana", [
    { mutationType: "deleteTask", caseId: null, documentId: "deleted" },
  ]);
  await waitForText("This task has been deleted");
  await capture("tasks-edit-deleted");
  await press("Close");

  await press(/^Return the photographs/);
  await applyChanges(admin, "dana", [
    {
      mutationType: "updateCase",
      caseId: "arthur-lindqvist",
      changedFields: { status: "closed" },
      baseVersion: Number.MAX_SAFE_INTEGER,
    },
  ]);
  await waitForText("This case is closed");
  await capture("tasks-edit-closed");
  await press("Close");

  await setOffline(true);
  await press("New task");
  await steps.fill("Task", "Wash the limousine");
  await press("Today", "checkbox");
  await press(/^Assigned to/);
  await press(/^Grace Lindqvist/, "radio");
  await press("Add task");
  await admin.firestore.doc(`organisations/${ORG_ID}/members/grace`).update({ isActive: false });
  await setOffline(false);
  await waitForText("Change not accepted");
  await press("All tasks", "tab");
  await scrollToText(page, "Not saved", 40);
  await capture("tasks-not-saved");
  await press(/^Wash the limousine/);
  await waitForText("This task was not accepted");
  await capture("tasks-edit-not-saved");
  await press("Close");

  await press(/^Notifications/, "tab");
  await press(/Renew the van’s permit/);
  await waitForText("This task is not on this phone");
  await capture("tasks-edit-uncached");
  await press("Close");

  await press("Cases", "tab");
  await steps.openCase("Ruth");
  await press("Tasks", "tab");
  await waitForText("Add what needs to be done");
  await capture("tasks-case-empty");
  await press("Back");
};

export default async (context) => {
  const { admin, signIn } = context;
  const steps = createSteps(context.page);
  await seedDocuments(admin);
  await admin.firestore.doc(getTaskPath({ orgId: ORG_ID, taskId: "uncached" })).delete();
  await admin.firestore.recursiveDelete(admin.firestore.collection("cases/ruth-takahashi/tasks"));
  await signIn();

  await captureTaskStates(context, steps);
  await captureOlderPageFailure(context, steps);
  await captureOlderPages(context, steps);
  await captureNoteConflict(context, steps);
  await captureUnfetchedCases(context, steps);
};
