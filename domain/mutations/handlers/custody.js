import { z } from "zod";

import {
  appendAssignment,
  appendEvent,
  appendVoid,
  getMutationTagPath,
  isSameSubject,
  readCaseTag,
} from "../../custody/eventStore.js";
import {
  assignmentRecord,
  checkInRecord,
  CHECKLIST_REQUIRED_MESSAGE,
  cremationRecord,
  releaseRecord,
  remainsRecord,
  verificationRecord,
  voidRecord,
} from "../../custody/records.js";
import { canVoidEvent, isChecklistRequiredAt } from "../../custody/rules.js";
import { TAG_CONFLICT_REASON } from "../../custody/tagConflict.js";
import {
  describeTag,
  formatTagCode,
  getScanEventPath,
  isCremationMatch,
  isIdentityMatch,
} from "../../custody/tags.js";
import { getCasePath } from "../../paths.js";
import { formatPersonName } from "../../personName.js";
import { idSchema } from "../envelope.js";
import { createConflict, createRejection, parseOrReject } from "../errors.js";
import { parseNewRecord } from "../recordEdits.js";

const getPath = ({ documentId }) => getScanEventPath(documentId);

// Includes the case, so that a refused assignment holds back its own scans and no others.
const getAssignmentKey = (mutation) => `${getMutationTagPath(mutation)}#${mutation.caseId}`;

/** `check(store, mutation, context)` gets the parsed fields, and throws to refuse them. */
const createEventHandler = ({ title, record, check, append }) => ({
  title,
  record,
  getPath,
  isCreation: true,
  allowsClosedCase: true,
  getLockKeys: (mutation) => [getMutationTagPath(mutation)],
  getRequiredKeys: (mutation) => [getAssignmentKey(mutation)],
  validate: async (store, mutation, context) => {
    const changedFields = parseNewRecord(record, mutation.changedFields, context);
    await check(store, { ...mutation, changedFields }, context);
    return changedFields;
  },
  apply: async (store, mutation, context) => {
    if (!(await store.get(getPath(mutation)))) await append(store, mutation, context);
  },
});

const appendScan = (type) => async (store, mutation, context) =>
  appendEvent(store, mutation, context, {
    tag: await readCaseTag(store, mutation),
    fields: { ...mutation.changedFields, type },
  });

const createTagMismatch = ({ changedFields }) =>
  createRejection(
    "tag-mismatch",
    `Tag ${formatTagCode(changedFields.code)} is not assigned to this person.`,
  );

const requireCaseTag = async (store, mutation) => {
  const tag = await readCaseTag(store, mutation);
  if (!tag) throw createTagMismatch(mutation);
  return tag;
};

const assertTagIsAvailable = async (store, mutation, subject) => {
  const tag = await store.get(getMutationTagPath(mutation));
  if (!tag?.caseId || (tag.caseId === mutation.caseId && isSameSubject(tag, subject))) return;
  const holderCase = await store.get(getCasePath(tag.caseId));
  const name = formatPersonName(holderCase);
  throw createConflict(TAG_CONFLICT_REASON, {
    message: `Tag ${formatTagCode(tag.code)} is already assigned to ${name}.`,
    holder: {
      caseId: tag.caseId,
      caseNumber: holderCase.caseNumber,
      name,
      description: describeTag(tag),
      assignedBy: tag.assignedBy,
      assignedAt: tag.assignedAt,
    },
  });
};

const createAssignmentHandler = ({ title, record, getSubject }) => ({
  ...createEventHandler({
    title,
    record,
    check: (store, mutation) =>
      assertTagIsAvailable(store, mutation, getSubject(mutation.changedFields)),
    append: (store, mutation, context) =>
      appendAssignment(store, mutation, context, getSubject(mutation.changedFields)),
  }),
  getProvidedKeys: (mutation) => [getAssignmentKey(mutation)],
});

const verifyIdentity = {
  ...createEventHandler({
    title: "Identity check",
    record: verificationRecord,
    check: async (store, mutation) => {
      const tag = await readCaseTag(store, mutation);
      if (mutation.changedFields.isMatch && !isIdentityMatch(tag, mutation.caseId)) {
        throw createTagMismatch(mutation);
      }
    },
    append: appendScan("verification"),
  }),
  // A mismatch stands whatever becomes of the assignment.
  getRequiredKeys: (mutation) =>
    mutation.changedFields.isMatch ? [getAssignmentKey(mutation)] : [],
};

const assertEventIsVoidable = async (store, mutation, context) => {
  const { code, voidedEventId } = mutation.changedFields;
  const event = await store.get(getScanEventPath(voidedEventId));
  if (event?.caseId !== mutation.caseId || event.code !== code) {
    throw createRejection("not-found", "The entry to void is not in this case’s custody history.");
  }
  if (event.type === "void") {
    throw createRejection("not-voidable", "A correction cannot be voided. Record the entry again.");
  }
  if (!canVoidEvent(context.author, event)) {
    throw createRejection("not-author", "Only its author or a director can void this entry.");
  }
};

const voidTargetSchema = z.object({ voidedEventId: idSchema });

const voidScanEvent = {
  ...createEventHandler({ title: "Voided custody entry", record: voidRecord, append: appendVoid }),
  getRequiredKeys: ({ changedFields }) => [getScanEventPath(changedFields.voidedEventId)],
  validate: async (store, mutation, context) => {
    const { voidedEventId, ...entryFields } = mutation.changedFields;
    const changedFields = {
      ...parseNewRecord(voidRecord, entryFields, context),
      ...parseOrReject(voidTargetSchema, { voidedEventId }),
    };
    await assertEventIsVoidable(store, { ...mutation, changedFields }, context);
    return changedFields;
  },
};

export const custodyHandlers = {
  assignTag: createAssignmentHandler({
    title: "Tag assignment",
    record: assignmentRecord,
    getSubject: ({ kind, label }) => ({ kind, label }),
  }),
  receiveRemains: createAssignmentHandler({
    title: "Cremated remains received",
    record: remainsRecord,
    getSubject: ({ discNumber, container }) => ({
      kind: "decedent",
      isCrematedRemains: true,
      discNumber,
      container,
    }),
  }),
  checkInTag: createEventHandler({
    title: "Check-in",
    record: checkInRecord,
    check: async (store, mutation, { organisation }) => {
      const tag = await requireCaseTag(store, mutation);
      if (isChecklistRequiredAt(organisation, tag, mutation.changedFields.location)) {
        throw createRejection("checklist-required", CHECKLIST_REQUIRED_MESSAGE);
      }
    },
    append: appendScan("checkIn"),
  }),
  releaseTag: createEventHandler({
    title: "Release",
    record: releaseRecord,
    check: requireCaseTag,
    append: appendScan("release"),
  }),
  verifyIdentity,
  sendToCremation: createEventHandler({
    title: "Sent to cremation",
    record: cremationRecord,
    check: async (store, mutation) => {
      const tag = await readCaseTag(store, mutation);
      if (!isCremationMatch(tag, mutation.caseId)) throw createTagMismatch(mutation);
    },
    append: appendScan("cremation"),
  }),
  voidScanEvent,
};
