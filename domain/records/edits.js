// A form's unsaved state is its edits: `{ [fieldName]: { input, baseValues } }`. `input` is the
// control's value. `baseValues` are the stored values of the field's group when editing began.
// A field without an edit shows its stored value, so it follows a coworker's change.
import { dequal } from "dequal";

import { isBlank, parseFieldValue } from "./fieldSchema.js";

export const getBaseValues = (record, name, storedValues) =>
  Object.fromEntries(
    record.getFieldGroup(name).map((member) => [member, storedValues[member] ?? null]),
  );

/** False when the edit would store the value that it began from. */
export const isChange = (field, { input, baseValues }, context) => {
  const baseValue = baseValues[field.name];
  if (dequal(input, field.toInput(baseValue, context))) return false;
  const result = parseFieldValue(field, input, context, baseValue);
  return !result.success || !dequal(result.data, baseValue ?? field.emptyValue);
};

/** Returns the edits that are changes, in form order, without fields that the country lacks. */
export const getChangedEdits = (record, edits, context) =>
  Object.fromEntries(
    record
      .getFields(context)
      .filter((field) => edits[field.name] && isChange(field, edits[field.name], context))
      .map((field) => [field.name, edits[field.name]]),
  );

/** Returns the value that a save would store for `field`, or null while its input is invalid. */
export const getEditedValue = (field, edits, storedValues, context) => {
  const storedValue = storedValues[field.name] ?? null;
  if (!edits[field.name]) return storedValue;
  const result = parseFieldValue(field, edits[field.name].input, context, storedValue);
  return result.success ? result.data : null;
};

// Edits in one group can begin at different times. A changed field keeps the base of its own edit.
const mergeBaseValues = (changedEdits) => {
  const entries = Object.entries(changedEdits);
  return Object.assign(
    {},
    ...entries.map(([, edit]) => edit.baseValues),
    ...entries.map(([name, edit]) => ({ [name]: edit.baseValues[name] })),
  );
};

/**
 * Returns `{ success: true, data: { changedFields, baseValues, values } }`, or
 * `{ success: false, issues }` with the issues in form order.
 */
export const parseEdits = (record, edits, storedValues, context) => {
  const fields = record.getFields(context);
  const changedEdits = getChangedEdits(record, edits, context);
  const blankRequiredFields = fields.filter(
    (field) => field.isRequired && isBlank(storedValues[field.name]),
  );
  const inputs = Object.fromEntries([
    ...blankRequiredFields.map(({ name }) => [name, null]),
    ...Object.entries(changedEdits).map(([name, edit]) => [name, edit.input]),
  ]);

  const result = record.parseChanges(inputs, storedValues, context);
  if (!result.success) {
    const getIndex = (issue) => fields.findIndex(({ name }) => name === issue.field);
    return { success: false, issues: result.issues.sort((a, b) => getIndex(a) - getIndex(b)) };
  }
  return {
    success: true,
    data: {
      changedFields: result.data,
      baseValues: mergeBaseValues(changedEdits),
      values: { ...storedValues, ...result.data },
    },
  };
};

/** Returns the edits made while `savedEdits` were being saved, based on the saved values. */
export const getRemainingEdits = (edits, savedEdits, changedFields) =>
  Object.fromEntries(
    Object.entries(edits)
      .filter(([name, edit]) => edit && !dequal(edit.input, savedEdits[name]?.input))
      .map(([name, edit]) => {
        const savedGroup = Object.entries(changedFields).filter(
          ([member]) => member in edit.baseValues,
        );
        return [
          name,
          { ...edit, baseValues: { ...edit.baseValues, ...Object.fromEntries(savedGroup) } },
        ];
      }),
  );
