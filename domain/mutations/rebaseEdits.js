import { areValuesEqual } from "./fieldConflicts.js";
import { getHandler } from "./registry.js";

const getPath = (mutation) => getHandler(mutation).getPath(mutation);

/**
 * While a conflict is open the phone shows the server's value, so an edit made meanwhile is based
 * on that. Once `resolution` restores the author's value, such an edit must follow it instead, or
 * the author would conflict with themselves. Returns those of `laterMutations` that change.
 */
export const rebaseLaterEdits = (resolution, conflicts, laterMutations) => {
  const rebasedById = new Map();
  const laterEdits = laterMutations.filter((mutation) => getPath(mutation) === getPath(resolution));
  for (const { fields, serverValues } of conflicts) {
    const nextEdit = laterEdits.find(({ changedFields }) =>
      fields.some((field) => field in changedFields),
    );
    const isBasedOnServer = (field) =>
      areValuesEqual(nextEdit.baseValues[field], serverValues[field]);
    if (!nextEdit || !fields.every(isBasedOnServer)) continue;

    const edit = rebasedById.get(nextEdit.id) ?? nextEdit;
    const restoredFields = fields.filter((field) => field in resolution.changedFields);
    const baseValues = { ...edit.baseValues };
    const changedFields = { ...edit.changedFields };
    for (const field of restoredFields) {
      // The edit keeps the whole group as its author saw it.
      if (!(field in changedFields)) changedFields[field] = serverValues[field];
      baseValues[field] = resolution.changedFields[field];
    }
    rebasedById.set(edit.id, { ...edit, baseValues, changedFields });
  }
  return [...rebasedById.values()];
};
