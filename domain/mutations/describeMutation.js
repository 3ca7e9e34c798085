import { getHandler } from "./registry.js";

const describeRecordChanges = (record, { baseValues, changedFields }, context) => {
  const values = { ...baseValues, ...changedFields };
  const groupNames = record.fields
    .filter(({ name }) => name in changedFields)
    .map(({ name }) => record.getFieldGroup(name)[0]);
  return [...new Set(groupNames)].map((name) => ({
    label: record.getGroupLabel(name, context),
    text: record.formatGroup(name, values, context),
  }));
};

/**
 * What the author entered, as `[{ label, text }]`. `text` is masked when sensitive, and null for a
 * cleared field. `label` is null for a change without declared fields.
 */
export const describeMutation = (mutation, context) => {
  const { record, getText, isCreation } = getHandler(mutation);
  const authorText = getText?.(mutation);
  if (authorText) return [{ label: null, text: authorText }];
  if (!record) return [];
  const changes = describeRecordChanges(record, mutation, context);
  return isCreation ? changes.filter(({ text }) => text !== null) : changes;
};
