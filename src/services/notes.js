import { enqueueChange, getCaseTarget } from "./changes.js";

/** `fields` is `{ body, mentions?, isSharedWithFamily?, taggedIds? }`. */
export const createNote = (session, { orgId, caseId }, fields) =>
  enqueueChange(session, "createNote", { orgId, caseId, id: session.createId() }, fields);

export const editNote = (session, note, { changedFields, baseValues }) =>
  enqueueChange(session, "editNote", note, changedFields, baseValues);

/** `addition` is `{ body, mentions? }`. */
export const appendToNote = (session, note, addition) =>
  enqueueChange(session, "appendToNote", note, { ...addition, appendId: session.createId() });

export const setNoteSharing = (session, note, isSharedWithFamily) =>
  enqueueChange(session, "shareNote", note, { isSharedWithFamily });

export const markNotesRead = (session, { orgId, caseId }, readNoteCount) =>
  enqueueChange(session, "markNotesRead", getCaseTarget(orgId, caseId), { readNoteCount });
