import { dequal } from "dequal";

import { isBlank } from "../records/fieldSchema.js";

// A switch that is off equals one that was never set.
const isUnset = (value) => value === false || isBlank(value);

export const areValuesEqual = (first, second) =>
  (isUnset(first) && isUnset(second)) || dequal(first, second);

const pickValues = (source, fields) =>
  Object.fromEntries(fields.map((field) => [field, source[field] ?? null]));

const listChangedGroups = (record, changedFields) => {
  const groups = Object.keys(changedFields).map((field) => record.getFieldGroup(field));
  return [...new Map(groups.map((fields) => [fields[0], fields])).values()];
};

const hasChangedOnServer = (field, document, mutation) => {
  if (field in mutation.baseValues) {
    return !areValuesEqual(document[field], mutation.baseValues[field]);
  }
  return field in mutation.changedFields && document.version > mutation.baseVersion;
};

const getLatestEdit = (document, fields) =>
  fields
    .map((field) => document.fieldEdits?.[field])
    .filter(Boolean)
    .sort((first, second) => second.at - first.at)[0];

const getAuthorValues = (document, { baseValues, changedFields }) => ({
  ...document,
  ...baseValues,
  ...changedFields,
});

/** Both sides of the group `fields`, with who last edited it on the server, and when. */
export const describeFieldConflict = (fields, document, mutation) => {
  const latestEdit = getLatestEdit(document, fields);
  return {
    fields,
    authorValues: pickValues(getAuthorValues(document, mutation), fields),
    serverValues: pickValues(document, fields),
    editedBy: latestEdit?.userId ?? null,
    editedAt: latestEdit?.at ?? document.updatedAt,
  };
};

/**
 * Lists the field groups that both the author and someone else changed, to different values.
 * Comparing values rather than versions is what lets one phone's consecutive edits follow each
 * other, and two people make the same change.
 */
export const findFieldConflicts = (record, document, mutation) => {
  const authorValues = getAuthorValues(document, mutation);
  return listChangedGroups(record, mutation.changedFields)
    .filter((fields) =>
      fields.some(
        (field) =>
          hasChangedOnServer(field, document, mutation) &&
          !areValuesEqual(document[field], authorValues[field]),
      ),
    )
    .map((fields) => describeFieldConflict(fields, document, mutation));
};

/**
 * Returns the `changedFields` and `baseValues` that replace a conflicted mutation. The author's
 * values win in `keptConflicts`, the server's in the other `conflicts`; the rest is unchanged.
 */
export const resolveFieldConflicts = (mutation, conflicts, keptConflicts) => {
  const changedFields = { ...mutation.changedFields };
  const baseValues = { ...mutation.baseValues };
  for (const conflict of conflicts) {
    for (const field of conflict.fields) delete changedFields[field];
    Object.assign(baseValues, conflict.serverValues);
  }
  for (const { fields, authorValues, serverValues } of keptConflicts) {
    const differingFields = fields.filter(
      (field) => !areValuesEqual(authorValues[field], serverValues[field]),
    );
    Object.assign(changedFields, pickValues(authorValues, differingFields));
  }
  return { changedFields, baseValues };
};
