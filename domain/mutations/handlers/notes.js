import { z } from "zod";

import { listMentionIds, MAX_MENTION_COUNT } from "../../mentions.js";
import { getAppendError, getNotePath, joinNoteText, noteRecord } from "../../note.js";
import { getCasePath } from "../../paths.js";
import { idSchema } from "../envelope.js";
import { createRejection, parseOrReject } from "../errors.js";
import { assertInDirectory, getMentionValues, notifyOnce } from "../mentionWrites.js";
import { mergeRecordEdit, parseNewRecord, validateRecordEdit } from "../recordEdits.js";

const creationSchema = z.strictObject({
  isSharedWithFamily: z.boolean().default(false),
  taggedIds: z
    .array(idSchema)
    .max(MAX_MENTION_COUNT, `Tag at most ${MAX_MENTION_COUNT} coworkers.`)
    .transform((userIds) => [...new Set(userIds)])
    .default([]),
});
const appendSchema = z.strictObject({ appendId: idSchema });
const shareSchema = z.strictObject({ isSharedWithFamily: z.boolean() });

const getPath = ({ caseId, documentId }) => getNotePath(caseId, documentId);

const getText = ({ changedFields }) => changedFields.body;

// New text waits behind a refused "Stop sharing", so that the family never sees it.
const getSharingKeys = (mutation) => [`${getPath(mutation)}#isSharedWithFamily`];

/** Parses `body` and `mentions` as new text, and the other changed fields with `schema`. */
const parseNewText = async (store, mutation, context, schema) => {
  const { body, mentions, ...otherFields } = mutation.changedFields;
  const text = parseNewRecord(noteRecord, { body, mentions }, context);
  await assertInDirectory(store, mutation.orgId, listMentionIds(text.mentions));
  return { ...text, ...parseOrReject(schema, otherFields) };
};

const readOwnNote = async (store, mutation) => {
  const note = await store.get(getPath(mutation));
  if (!note || note.isDeleted) throw createRejection("not-found", "This note no longer exists.");
  if (note.authorId !== mutation.authorId) {
    throw createRejection("not-author", "Only the author of a note can change it.");
  }
  return note;
};

const writeEditedText = (store, note, textFields, context) => {
  const editedNote = mergeRecordEdit(note, textFields, context);
  store.set(note.path, {
    ...editedNote,
    ...getMentionValues(editedNote.body, editedNote.mentions),
    editedAt: context.time,
  });
};

const incrementNoteCount = async (store, { caseId, authorId }) => {
  const counts = (await store.get(getCasePath(caseId)))?.noteCountByAuthor ?? {};
  await store.update(getCasePath(caseId), {
    noteCountByAuthor: { ...counts, [authorId]: (counts[authorId] ?? 0) + 1 },
  });
};

// Tags come first, so a person who is both tagged and mentioned gets the tag alone.
const notifyNamedMembers = async (store, mutation, context) => {
  const { path, body, taggedIds = [], mentionIds } = await store.get(getPath(mutation));
  const source = { path, tab: "notes", text: mutation.changedFields.body ?? body };
  await notifyOnce(store, mutation, context, { ...source, kind: "tag", userIds: taggedIds });
  await notifyOnce(store, mutation, context, { ...source, kind: "mention", userIds: mentionIds });
};

/** `changedFields` is `{ body, mentions?, isSharedWithFamily?, taggedIds? }`. */
const createNote = {
  title: "New note",
  isCreation: true,
  allowsClosedCase: true,
  getPath,
  getText,
  validate: async (store, mutation, context) => {
    const changedFields = await parseNewText(store, mutation, context, creationSchema);
    await assertInDirectory(store, mutation.orgId, changedFields.taggedIds);
    return changedFields;
  },
  apply: async (store, mutation, context) => {
    if (await store.get(getPath(mutation))) return;
    const { orgId, caseId, authorId } = mutation;
    const { body, mentions, isSharedWithFamily = false, taggedIds = [] } = mutation.changedFields;
    store.set(getPath(mutation), {
      orgId,
      caseId,
      authorId,
      body,
      ...getMentionValues(body, mentions),
      taggedIds,
      isSharedWithFamily,
      createdAt: context.time,
      editedAt: null,
    });
    await incrementNoteCount(store, mutation);
  },
  finalize: notifyNamedMembers,
};

const editNote = {
  title: "Note edited",
  record: noteRecord,
  getPath,
  getRequiredKeys: getSharingKeys,
  validate: async (store, mutation, context) => {
    const note = await readOwnNote(store, mutation);
    const changedFields = validateRecordEdit(noteRecord, note, mutation, context);
    await assertInDirectory(store, mutation.orgId, listMentionIds(changedFields.mentions ?? []));
    return changedFields;
  },
  apply: async (store, mutation, context) => {
    const note = await store.get(getPath(mutation));
    if (note) writeEditedText(store, note, mutation.changedFields, context);
  },
  finalize: notifyNamedMembers,
};

const hasAppend = (note, { appendId }) => note.appendIds?.includes(appendId);

/**
 * `changedFields` is `{ appendId, body, mentions? }`, the addition alone. The note keeps
 * `appendId`, which unlike the mutation id survives a retry.
 */
const appendToNote = {
  title: "Note added to",
  allowsClosedCase: true,
  getPath,
  getText,
  getRequiredKeys: getSharingKeys,
  validate: async (store, mutation, context) => {
    const note = await readOwnNote(store, mutation);
    const addition = await parseNewText(store, mutation, context, appendSchema);
    const error = !hasAppend(note, addition) && getAppendError(note, addition);
    if (error) throw createRejection("note-too-long", error);
    return addition;
  },
  apply: async (store, mutation, context) => {
    const note = await store.get(getPath(mutation));
    const addition = mutation.changedFields;
    if (!note || hasAppend(note, addition)) return;
    const appendIds = [...(note.appendIds ?? []), addition.appendId];
    writeEditedText(store, { ...note, appendIds }, joinNoteText(note, addition), context);
  },
  finalize: notifyNamedMembers,
};

const shareNote = {
  title: "Note sharing",
  getPath,
  getText: ({ changedFields }) =>
    changedFields.isSharedWithFamily ? "Share with family" : "Stop sharing with family",
  // Sharing waits behind an unresolved edit, so that the family never sees the text it replaces.
  getRequiredKeys: (mutation) =>
    mutation.changedFields.isSharedWithFamily ? [`${getPath(mutation)}#body`] : [],
  validate: async (store, mutation) => {
    await readOwnNote(store, mutation);
    return parseOrReject(shareSchema, mutation.changedFields);
  },
  apply: (store, mutation) => store.update(getPath(mutation), mutation.changedFields),
};

export const noteHandlers = { createNote, editNote, appendToNote, shareNote };
