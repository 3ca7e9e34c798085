import { FieldValue } from "firebase-admin/firestore";

import { readAuthorName, readDocument } from "./serverStore.js";

export const RETRY_COLLECTION = "portalRetries";

const isShared = (note) => note?.isSharedWithFamily === true && !note.isDeleted;

const getSharedBody = (note) => (isShared(note) ? note.body : null);

const createNoteEvent = async (firestore, { path, ...address }) => {
  const note = await readDocument(firestore, path);
  if (!isShared(note)) {
    // A note that was erased has no version of its own to supersede the portal's copy.
    return { ...address, type: "note.retracted", version: note?.version ?? address.version + 1 };
  }
  return {
    ...address,
    type: "note.shared",
    version: note.version,
    authorName: await readAuthorName(firestore, note),
    body: note.body,
    createdAt: new Date(note.createdAt).toISOString(),
    editedAt: note.editedAt ? new Date(note.editedAt).toISOString() : null,
  };
};

/**
 * Posts the note as it is now, never as a trigger saw it: a late trigger must not publish text that
 * has since been retracted. `address` is `{ path, id, orgId, caseId, version }`.
 */
export const postNote = async ({ firestore, portal }, address) =>
  portal.postEvent(await createNoteEvent(firestore, address));

/** A failure is left in RETRY_COLLECTION, because a retraction must outlast any outage. */
export const relayNoteChange = async (relay, previousNote, note) => {
  if (getSharedBody(previousNote) === getSharedBody(note)) return;
  const { path, id, orgId, caseId, version } = note ?? previousNote;
  const address = { path, id, orgId, caseId, version };
  if (await postNote(relay, address)) return;
  await relay.firestore
    .doc(`${RETRY_COLLECTION}/${caseId}_${id}_${version}`)
    .set({ address, failedAt: FieldValue.serverTimestamp() });
};
