// How a custody mutation changes the store, on the phone and on the server.
import { dequal } from "dequal";

import { parsePath } from "../paths.js";
import { describeTag, getScanEventPath, getTagPath } from "./tags.js";
import { advanceState, isMovement, replayState, UNTRACKED_STATE } from "./tagState.js";

const UNASSIGNED_FIELDS = {
  caseId: null,
  assignmentId: null,
  assignedAt: null,
  assignedBy: null,
  isCrematedRemains: false,
  discNumber: null,
  container: null,
  ...UNTRACKED_STATE,
};

/** Lock keys are computed before validation, so `code` may be of any type. */
export const getMutationTagPath = ({ orgId, changedFields: { code } }) =>
  getTagPath(orgId, typeof code === "string" ? code : "");

/** Returns the mutation's tag, or null unless it is assigned to the mutation's case. */
export const readCaseTag = async (store, mutation) => {
  const tag = await store.get(getMutationTagPath(mutation));
  return tag?.caseId === mutation.caseId ? tag : null;
};

export const isSameSubject = (tag, subject) =>
  tag.kind === subject.kind &&
  describeTag(tag) === describeTag(subject) &&
  (tag.discNumber ?? null) === (subject.discNumber ?? null);

const refreshTags = async (store, event, events, eventTag) => {
  const { orgId, caseId } = event;
  const caseTags = await store.find("tags", { orgId, caseId });
  // The phone's search misses a tag that a later queued mutation moves to another case.
  const tags = [...caseTags.filter(({ path }) => path !== eventTag?.path), eventTag];
  for (const tag of tags.filter(Boolean)) {
    if (events.some(({ id }) => id === tag.assignmentId)) {
      const refreshedTag = { ...tag, ...replayState(tag, events) };
      if (!dequal(refreshedTag, tag)) store.set(tag.path, refreshedTag);
    } else if (tag === eventTag && isMovement(event)) {
      // The phone holds every tag, but not the history of every closed case.
      store.set(tag.path, advanceState(tag, event));
    }
  }
};

/**
 * Appends the mutation's event with `fields`, and derives the case's tags again. `tag` is the
 * case's tag that the event concerns; with null, the event moves nothing.
 */
export const appendEvent = async (store, mutation, context, { tag, fields }) => {
  const { orgId, caseId, documentId } = mutation;
  const earlierEvents = await store.find("scanEvents", { orgId, caseId });
  const event = {
    location: tag?.lastLocation ?? null,
    kind: tag?.kind ?? null,
    label: tag?.label ?? null,
    isCrematedRemains: tag?.isCrematedRemains ?? false,
    ...fields,
    id: documentId,
    orgId,
    caseId,
    tagId: parsePath(getMutationTagPath(mutation)).id,
    assignmentId: tag?.assignmentId ?? null,
    userId: mutation.authorId,
    at: context.time,
    receivedAt: context.receivedAt ?? null,
    sequence: earlierEvents.length,
  };
  store.set(getScanEventPath(documentId), event);
  await refreshTags(store, event, [...earlierEvents, event], tag);
};

/** `subject` is `{ kind, label?, isCrematedRemains?, discNumber?, container? }`. */
export const appendAssignment = async (store, mutation, context, subject) => {
  const { orgId, caseId, documentId, authorId, changedFields } = mutation;
  const path = getMutationTagPath(mutation);
  const currentTag = await store.get(path);
  const subjectFields = { ...subject, label: describeTag(subject) };
  const fields = { ...changedFields, ...subjectFields, type: "assignment" };

  if (!currentTag?.caseId) {
    store.set(path, {
      ...currentTag,
      ...UNASSIGNED_FIELDS,
      ...subjectFields,
      orgId,
      caseId,
      code: changedFields.code,
      assignmentId: documentId,
      assignedAt: context.time,
      assignedBy: authorId,
    });
    await appendEvent(store, mutation, context, { tag: await store.get(path), fields });
  } else if (currentTag.caseId === caseId && isSameSubject(currentTag, subject)) {
    // Two people recorded the same tagging. The second one has seen the tag at a location.
    const checkInFields = { ...fields, type: "checkIn" };
    await appendEvent(store, mutation, context, { tag: currentTag, fields: checkInFields });
  } else {
    // Only the phone gets here: the conflicting entry stays visible and moves nothing.
    await appendEvent(store, mutation, context, { tag: null, fields });
  }
};

export const appendVoid = async (store, mutation, context) => {
  const { voidedEventId } = mutation.changedFields;
  const tag = await readCaseTag(store, mutation);
  const isAssignmentVoided = tag?.assignmentId === voidedEventId;
  if (isAssignmentVoided) store.set(tag.path, { ...tag, ...UNASSIGNED_FIELDS });
  await appendEvent(store, mutation, context, {
    tag: isAssignmentVoided ? null : tag,
    fields: { ...mutation.changedFields, type: "void" },
  });
};
