import { randomUUID } from "node:crypto";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getCasePath } from "../../domain/paths";
import { launchSignedIn, pressButton, typeText } from "../support/app";
import { getAdmin } from "../support/backend";
import { listCaseNotifications } from "../support/mentions";
import { createMember, createTeam } from "../support/mutations";
import { chooseCaseAction, openCase, submitRecordForm } from "./pages/caseDetail";
import {
  addPastNotes,
  addServerNote,
  chooseNoteAction,
  countCachedNotes,
  openNotes,
  pickMention,
  submitNote,
  typeNote,
  waitForServerNotes,
} from "./pages/notes";

let orgId, director, staff, caseId;

beforeEach(async () => {
  ({ orgId, director, staff } = await createTeam());
  caseId = await director.createCase();
});

const launchOnNotes = async () => {
  const phone = await launchSignedIn(director);
  await openNotes();
  return phone;
};

const waitForNotifications = (expected) =>
  waitFor(async () => expect(await listCaseNotifications(caseId)).toMatchObject(expected));

test("a note written offline shows first, and reaches the team on reconnect", async () => {
  await addServerNote(staff, caseId, { body: "Note from Luis" });
  const phone = await launchOnNotes();
  await screen.findByText("Note from Luis");
  await phone.goOffline();

  await submitNote("Note from Dana");
  await screen.findByText(/· Waiting to sync$/);
  const [newestNote] = screen.getAllByText(/^Note from/);
  await phone.goOnline();

  expect(newestNote).toHaveTextContent("Note from Dana");
  await waitForServerNotes(caseId, [{ isSharedWithFamily: false }, { isSharedWithFamily: false }]);
});

test("a pasted note over the limit is refused with its count, and survives a relaunch", async () => {
  const text = "a".repeat(10_001);
  const phone = await launchOnNotes();
  await typeNote(text);

  await phone.relaunch();
  await openNotes();

  await screen.findByText("This has 10,001 characters. The limit is 10,000.");
  expect(screen.getByLabelText("New note")).toHaveDisplayValue(text);
  expect(screen.getByRole("button", { name: "Add note" })).toBeDisabled();
});

test("a mention at the cursor notifies the chosen one of two namesakes", async () => {
  const namesake = await createMember(orgId, { displayName: "Luis Ortega", role: "admin" });
  await launchOnNotes();
  await typeNote("Ask today");
  fireEvent(screen.getByLabelText("New note"), "selectionChange", {
    nativeEvent: { selection: { start: 4, end: 4 } },
  });

  await typeNote("Ask @today");
  await pickMention("Luis Ortega, Administrator");
  await pressButton("Add note");

  await waitForServerNotes(caseId, [{ body: "Ask @Luis Ortega today", mentionIds: [namesake.id] }]);
  await waitForNotifications([{ userId: namesake.id, kind: "mention" }]);
});

test("an append made offline and one from another phone both survive", async () => {
  const noteId = await addServerNote(director, caseId, { body: "First" });
  const phone = await launchOnNotes();
  await screen.findByText("First");
  await phone.goOffline();
  await chooseNoteAction("Add to note");
  await typeText("Addition", "From the van");
  await pressButton("Add to the end");

  await director.apply({
    mutationType: "appendToNote",
    caseId,
    documentId: noteId,
    changedFields: { appendId: randomUUID(), body: "From the desk" },
  });
  await phone.goOnline();

  await waitForServerNotes(caseId, [{ body: "First\n\nFrom the desk\n\nFrom the van" }]);
  expect(await screen.findByText("First From the desk From the van")).toBeOnTheScreen();
});

test("the author's edit is shown as edited", async () => {
  await addServerNote(director, caseId, { body: "First" });
  await launchOnNotes();

  await chooseNoteAction("Edit note");
  await typeText("Note", "Second");
  await submitRecordForm();

  expect(await screen.findByText(/· edited/)).toBeOnTheScreen();
  await waitForServerNotes(caseId, [{ body: "Second" }]);
});

test("a shared note is marked", async () => {
  await addServerNote(director, caseId, { body: "First" });
  await launchOnNotes();

  await chooseNoteAction("Share with family");
  await pressButton("Share note");

  expect(await screen.findByText("Shared with family")).toBeOnTheScreen();
  await waitForServerNotes(caseId, [{ isSharedWithFamily: true }]);
});

test("the badge counts other people's notes until the tab is viewed", async () => {
  await addServerNote(director, caseId, { body: "Mine" });
  await addServerNote(staff, caseId, { body: "Theirs" });
  await launchSignedIn(director);
  await screen.findByRole("button", { name: /1 unread note/ });

  await openNotes();
  await screen.findByText("Theirs");
  await pressButton("Back");

  await screen.findByRole("button", { name: /^Margaret O’Neill(?!.*unread)/ });
});

test("tagging a coworker adds a note and notifies them", async () => {
  await launchSignedIn(director);
  await openCase();

  await chooseCaseAction("Tag a coworker");
  await pressButton(/^Coworkers/);
  await pressButton(/^Luis Ortega/, "checkbox");
  await pressButton("Done");
  await typeText("Message", "Can you take the removal?");
  await pressButton("Send");

  expect(await screen.findByText("Tagged Luis Ortega")).toBeOnTheScreen();
  await waitForNotifications([{ userId: staff.id, kind: "tag" }]);
});

test("a case closed meanwhile keeps an offline note, and offers no further one", async () => {
  const phone = await launchOnNotes();
  await screen.findByText("No notes yet");
  await phone.goOffline();
  await submitNote("Written in the basement");

  await getAdmin().firestore.doc(getCasePath(caseId)).update({ status: "closed" });
  await phone.goOnline();

  await waitForServerNotes(caseId, [{ body: "Written in the basement" }]);
  await waitFor(() => expect(screen.queryByLabelText("New note")).not.toBeOnTheScreen());
  expect(screen.queryByRole("button", { name: /^Options for your note/ })).toBeNull();
});

test("a refused note stays visible, with its reason under Review", async () => {
  const phone = await launchOnNotes();
  await typeNote("@");
  await pickMention("Luis Ortega");
  await phone.goOffline();
  await pressButton("Add note");

  await getAdmin().firestore.doc(`organisations/${orgId}/members/${staff.id}`).delete();
  await phone.goOnline();

  await screen.findByText("Not sent");
  fireEvent.press(screen.getAllByRole("button", { name: "Review" })[0]);
  expect(await screen.findByRole("button", { name: "Copy text" })).toBeOnTheScreen();
});

test("a case with 500 notes reads one page to open, and one more for older notes", async () => {
  await addPastNotes({ orgId, caseId, authorId: staff.id }, 500);
  const phone = await launchOnNotes();

  await screen.findByText("Note 0");
  expect(await countCachedNotes(phone, director.id, caseId)).toBe(30);

  await pressButton("Show older notes");
  await waitFor(async () => expect(await countCachedNotes(phone, director.id, caseId)).toBe(60));
});

test("an older page that failed is not requested again by scrolling", async () => {
  await addPastNotes({ orgId, caseId, authorId: staff.id }, 31);
  const phone = await launchOnNotes();
  await screen.findByText("Note 0");
  await phone.network.cut();
  await pressButton("Show older notes");
  await screen.findByText("Older notes could not be loaded.");
  await phone.network.restore();

  fireEvent(screen.getByText("Note 0"), "endReached");
  await submitNote("Written after the failure");

  expect(screen.getByText("Older notes could not be loaded.")).toBeOnTheScreen();
});
