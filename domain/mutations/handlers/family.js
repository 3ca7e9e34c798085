import { z } from "zod";

import { contactRecord, getContactPath } from "../../family/contact.js";
import { getMessagePath, messageBodySchema } from "../../family/message.js";
import { getCasePath } from "../../paths.js";
import { createRejection, parseNoFields, parseOrReject } from "../errors.js";
import { mergeRecordEdit, parseNewRecord, validateRecordEdit } from "../recordEdits.js";
import { updateReplyState } from "../replyState.js";

const newMessageSchema = z.strictObject({ body: messageBodySchema });

const getTargetContactPath = ({ caseId, documentId }) => getContactPath(caseId, documentId);
const getTargetMessagePath = ({ caseId, documentId }) => getMessagePath(caseId, documentId);

const createMissingContactRejection = () =>
  createRejection("not-found", "This contact has been removed.");

const clearOtherInformants = async (store, mutation, context) => {
  const { orgId, caseId, documentId, changedFields } = mutation;
  if (!changedFields.isInformant) return;
  for (const contact of await store.find("family", { orgId, caseId })) {
    if (contact.isInformant && contact.id !== documentId) {
      store.set(contact.path, mergeRecordEdit(contact, { isInformant: false }, context));
    }
  }
};

const addContact = {
  title: "New family contact",
  record: contactRecord,
  isCreation: true,
  getPath: getTargetContactPath,
  validate: (store, { changedFields }, context) =>
    parseNewRecord(contactRecord, changedFields, context),
  apply: async (store, mutation, context) => {
    const { orgId, caseId, authorId, changedFields } = mutation;
    const path = getTargetContactPath(mutation);
    if (await store.get(path)) return;
    await clearOtherInformants(store, mutation, context);
    store.set(path, {
      ...contactRecord.blankValues,
      ...changedFields,
      orgId,
      caseId,
      createdBy: authorId,
      createdAt: context.time,
    });
  },
};

const updateContact = {
  title: "Family contact",
  record: contactRecord,
  getPath: getTargetContactPath,
  validate: async (store, mutation, context) => {
    const contact = await store.get(getTargetContactPath(mutation));
    if (!contact || contact.isDeleted) throw createMissingContactRejection();
    return validateRecordEdit(contactRecord, contact, mutation, context);
  },
  apply: async (store, mutation, context) => {
    const contact = await store.get(getTargetContactPath(mutation));
    if (!contact) return;
    await clearOtherInformants(store, mutation, context);
    store.set(contact.path, mergeRecordEdit(contact, mutation.changedFields, context));
  },
};

const removeContact = {
  title: "Family contact removed",
  getPath: getTargetContactPath,
  validate: async (store, mutation) => {
    if (!(await store.get(getTargetContactPath(mutation)))) throw createMissingContactRejection();
    return parseNoFields(mutation.changedFields);
  },
  apply: (store, mutation) => store.update(getTargetContactPath(mutation), { isDeleted: true }),
};

const sendMessage = {
  title: "Reply to the family",
  isCreation: true,
  getPath: getTargetMessagePath,
  getText: ({ changedFields }) => changedFields.body,
  validate: (store, { changedFields }) => parseOrReject(newMessageSchema, changedFields),
  apply: async (store, mutation, context) => {
    const { orgId, caseId, authorId, changedFields } = mutation;
    const path = getTargetMessagePath(mutation);
    if (await store.get(path)) return;
    store.set(path, {
      orgId,
      caseId,
      direction: "out",
      authorId,
      body: changedFields.body,
      sentAt: context.time,
      state: "queued",
      attemptCount: 0,
    });
  },
};

const retryMessage = {
  title: "Reply sent again",
  getPath: getTargetMessagePath,
  validate: async (store, mutation) => {
    const message = await store.get(getTargetMessagePath(mutation));
    if (!message) throw createRejection("not-found", "This message no longer exists.");
    if (message.authorId !== mutation.authorId) {
      throw createRejection("not-author", "Only the author of a reply can send it again.");
    }
    return parseNoFields(mutation.changedFields);
  },
  apply: async (store, mutation) => {
    const message = await store.get(getTargetMessagePath(mutation));
    if (message?.state !== "failed") return;
    store.set(message.path, { ...message, state: "queued", attemptCount: 0 });
  },
};

/** `answeredAt` is the `lastInboundAt` that the author saw, so a later message still waits. */
const markAnswered = {
  title: "No reply needed",
  getPath: ({ caseId }) => getCasePath(caseId),
  validate: (store, { changedFields }, { receivedAt }) =>
    parseOrReject(z.strictObject({ answeredAt: z.int().min(0).max(receivedAt) }), changedFields),
  apply: (store, { caseId, changedFields }) => updateReplyState(store, caseId, changedFields),
};

export const familyHandlers = {
  addContact,
  updateContact,
  removeContact,
  sendMessage,
  retryMessage,
  markAnswered,
};
