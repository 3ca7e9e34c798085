// `note` is `{ orgId, caseId, id }`, or the whole document.
const enqueueNoteChange = (session, mutationType, note, changedFields, baseValues = {}) =>
  session.queue.enqueue({
    mutationType,
    orgId: note.orgId,
    caseId: note.caseId,
    documentId: note.id,
    changedFields,
    baseValues,
  });

/** `fields` is `{ body, mentions?, isSharedWithFamily?, taggedIds? }`. */
export const createNote = (session, { orgId, caseId }, fields) =>
  enqueueNoteChange(session, "createNote", { orgId, caseId, id: session.createId() }, fields);

export const editNote = (session, note, { changedFields, baseValues }) =>
  enqueueNoteChange(session, "editNote", note, changedFields, baseValues);

/** `addition` is `{ body, mentions? }`. */
export const appendToNote = (session, note, addition) =>
  enqueueNoteChange(session, "appendToNote", note, { ...addition, appendId: session.createId() });

export const setNoteSharing = (session, note, isSharedWithFamily) =>
  enqueueNoteChange(session, "shareNote", note, { isSharedWithFamily });

export const markNotesRead = (session, { orgId, caseId }, readNoteCount) =>
  session.queue.enqueue({
    mutationType: "markNotesRead",
    orgId,
    caseId,
    documentId: caseId,
    changedFields: { readNoteCount },
  });
