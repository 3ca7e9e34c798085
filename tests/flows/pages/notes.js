import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, selectTab, typeText } from "../../support/app";
import { listServerDocuments } from "../../support/mutations";
import { openCase } from "./caseDetail";

/** Creates a note on the server as `member`, and returns its id. */
export const addServerNote = async (member, caseId, changedFields) => {
  const documentId = randomUUID();
  await member.apply({ mutationType: "createNote", caseId, documentId, changedFields });
  return documentId;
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
