import { createConflict, createInvalidFieldsRejection } from "./errors.js";
import { findFieldConflicts } from "./fieldConflicts.js";

/** Returns the normalised `changedFields`, or rejects the mutation. */
const parseRecordChanges = (record, changedFields, currentValues, context) => {
  const result = record.parseChanges(changedFields, currentValues, context);
  if (!result.success) throw createInvalidFieldsRejection(result.issues);
  return result.data;
};

/** The `validate` step of a creation: a field that `changedFields` lacks counts as blank. */
export const parseNewRecord = (record, changedFields, context) =>
  parseRecordChanges(record, { ...record.blankValues, ...changedFields }, {}, context);

const assertKnownFields = (record, changedFields) => {
  const unknownField = Object.keys(changedFields).find(
    (name) => !record.fields.some((field) => field.name === name),
  );
  if (unknownField !== undefined) {
    throw createInvalidFieldsRejection([
      { field: unknownField, message: `Unknown field "${unknownField}"` },
    ]);
  }
};

/** The `validate` step of an edit to `document`, which is null before its first save. */
export const validateRecordEdit = (record, document, mutation, context) => {
  assertKnownFields(record, mutation.changedFields);
  const conflicts = document ? findFieldConflicts(record, document, mutation) : [];
  if (conflicts.length > 0) throw createConflict("fields-changed", { conflicts });
  return parseRecordChanges(record, mutation.changedFields, document ?? {}, context);
};

/** Returns `document` with `changedFields`, noting who changed each and when. */
export const mergeRecordEdit = (document, changedFields, { author, time }) => {
  const fieldEdits = { ...document.fieldEdits };
  for (const field of Object.keys(changedFields)) {
    fieldEdits[field] = { userId: author.id, at: time };
  }
  return { ...document, ...changedFields, fieldEdits };
};
