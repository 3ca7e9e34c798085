import { z } from "zod";

import { removeInvisibleCharacters } from "../invisibleCharacters.js";
import { UNKNOWN } from "../options.js";
import { createFailure, createSuccess } from "../parseResult.js";

/** True for null, undefined, text that shows nothing, and a list or an object that holds only those. */
export const isBlank = (value) => {
  if (value === null || value === undefined) return true;
  if (typeof value === "string") return removeInvisibleCharacters(value).trim() === "";
  return typeof value === "object" && Object.values(value).every(isBlank);
};

export const isUnknown = (value) =>
  typeof value === "string" && value.trim().toLowerCase() === UNKNOWN.toLowerCase();

/** Adapts a function that returns a parse result (see parseResult.js) to a zod transform. */
export const toTransform = (parse) => (value, zodContext) => {
  const result = parse(value);
  if (result.success) return result.data;
  zodContext.addIssue({ code: "custom", message: result.error });
  return z.NEVER;
};

/**
 * Parses one typed or stored `value` of `field`. `storedValue` is the value that it replaces.
 * Returns `{ success: true, data }` or `{ success: false, error }`.
 */
export const parseFieldValue = (field, value, context, storedValue) => {
  if (isBlank(value)) {
    return field.isRequired
      ? createFailure(field.requiredMessage ?? `${field.label} is required`)
      : createSuccess(field.emptyValue);
  }
  if (field.allowsUnknown && isUnknown(value)) return createSuccess(UNKNOWN);

  const result = field.createSchema(context, storedValue).safeParse(value);
  return result.success ? result : createFailure(result.error.issues[0].message);
};
