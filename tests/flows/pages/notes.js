import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";
import { Timestamp } from "firebase-admin/firestore";

import { listCaseDocuments } from "../../../src/storage/documents";
import { openUserDatabase } from "../../../src/storage/openDatabase";
import { pressButton, selectTab, typeText } from "../../support/app";
import { getAdmin } from "../../support/backend";
import { listServerDocuments } from "../../support/mutations";
import { openCase } from "./caseDetail";

/** Creates a note on the server as `member`, and returns its id. */
export const addServerNote = async (member, caseId, changedFields) => {
  const documentId = randomUUID();
  await member.apply({ mutationType: "createNote", caseId, documentId, changedFields });
  return documentId;
};

/**
 * Writes "Note 0" (the newest) and older notes, dated before any phone's sync cursor. Their parent
 * matches the phone's collection-group query but no trigger, which the emulator would run serially.
 */
export const addPastNotes = async (fields, noteCount, intervalMs = 60_000) => {
  const { firestore } = getAdmin();
  const batch = firestore.batch();
  for (let index = 0; index < noteCount; index += 1) {
    const createdAt = Timestamp.fromMillis(Date.UTC(2025, 0, 9) - index * intervalMs);
    batch.set(firestore.doc(`untriggered/${fields.caseId}/notes/note-${index}`), {
      ...fields,
      body: `Note ${index}`,
      mentionIds: [],
      version: 1,
      createdAt,
      updatedAt: createdAt,
    });
  }
  await batch.commit();
};

/** Every note that the phone reads from the server is cached, so this counts its reads. */
export const countCachedNotes = async (phone, userId, caseId) => {
  const database = await openUserDatabase(phone.adapters, userId);
  const notes = await listCaseDocuments(database, caseId, "notes");
  await database.close();
  return notes.length;
};

export const openNotes = async () => {
  await openCase();
  await selectTab("Notes");
};

export const typeNote = (text) => typeText("New note", text);

export const submitNote = async (text) => {
  await typeNote(text);
  await pressButton("Add note");
  await waitFor(() => expect(screen.getByLabelText("New note")).toHaveDisplayValue(""));
};

export const pickMention = (name) => pressButton(new RegExp(`^Mention ${name}`));

export const chooseNoteAction = async (name) => {
  await pressButton(/^Options for your note/);
  await pressButton(new RegExp(`^${name}`));
};

export const waitForServerNotes = (caseId, expectedNotes) =>
  waitFor(async () =>
    expect(await listServerDocuments(`cases/${caseId}/notes`)).toMatchObject(expectedNotes),
  );
