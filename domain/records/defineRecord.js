import { z } from "zod";

import { maskNumber } from "../governmentNumber.js";
import { UNKNOWN } from "../options.js";
import { createFailure } from "../parseResult.js";
import { isBlank, parseFieldValue, toTransform } from "./fieldSchema.js";

const isInCountry = (field, { country }) => !field.countries || field.countries.includes(country);

const localizeField = (field, context) => ({ ...field, ...field.byCountry?.[context?.country] });

/**
 * Declares a record once for the form, the read view, the conflict sheet, history, the worksheet
 * and the server.
 *
 *   sections  `[{ id, title, fields }]`, with fields from fields.js
 *   groups    `{ [key]: { label, format?(values) } }` for the fields that name `group: key`
 *   rules     `[{ fields, errorField?, getError(values, context) }]`, checks across fields. The
 *             message goes to `errorField`, or to the last of `fields` that changed.
 *
 * `context` is `{ country, currentDate, organisation }`, plus whatever the record's options need.
 */
export const defineRecord = ({ sections, groups = {}, rules = [] }) => {
  const fields = sections.flatMap((section) => section.fields);
  const fieldsByName = new Map(fields.map((field) => [field.name, field]));

  /** With `context`, the label and hint are the country's. Undefined for an unknown `name`. */
  const getField = (name, context) =>
    fieldsByName.has(name) ? localizeField(fieldsByName.get(name), context) : undefined;

  const getSections = (context) =>
    sections
      .map((section) => ({
        ...section,
        fields: section.fields
          .filter((field) => isInCountry(field, context))
          .map((field) => localizeField(field, context)),
      }))
      .filter((section) => section.fields.length > 0);

  const getFields = (context) => getSections(context).flatMap((section) => section.fields);

  const getFieldGroup = (name) => {
    const group = fieldsByName.get(name)?.group;
    return group
      ? fields.filter((field) => field.group === group).map((field) => field.name)
      : [name];
  };

  const getRuleIssues = (changedNames, values, context) =>
    rules.flatMap((rule) => {
      const involvedNames = rule.fields.filter((name) => changedNames.includes(name));
      const message = involvedNames.length > 0 && rule.getError(values, context);
      return message ? [{ field: rule.errorField ?? involvedNames.pop(), message }] : [];
    });

  /** Returns a zod schema for a whole record. Its output has every field of the country. */
  const createSchema = (context) => {
    const shape = Object.fromEntries(
      getFields(context).map((field) => [
        field.name,
        z
          .unknown()
          .prefault(null)
          .transform(toTransform((value) => parseFieldValue(field, value, context))),
      ]),
    );
    return z.strictObject(shape).check(({ value, issues }) => {
      for (const { field, message } of getRuleIssues(Object.keys(shape), value, context)) {
        issues.push({ code: "custom", path: [field], message, input: value[field] });
      }
    });
  };

  /** Validates only `changedFields`, and the rules that involve them against the merged values. */
  const parseChanges = (changedFields, currentValues, context) => {
    const data = {};
    const issues = [];
    for (const [name, value] of Object.entries(changedFields)) {
      const field = getField(name, context);
      const result =
        field && isInCountry(field, context)
          ? parseFieldValue(field, value, context, currentValues?.[name])
          : createFailure(`The field "${name}" cannot be saved for this organisation`);
      if (result.success) data[name] = result.data;
      else issues.push({ field: name, message: result.error });
    }

    // An invalid field reads as blank, so that no rule judges it by its outdated stored value.
    const invalidValues = Object.fromEntries(issues.map(({ field }) => [field, null]));
    const mergedValues = { ...currentValues, ...data, ...invalidValues };
    const ruleIssues = getRuleIssues(Object.keys(data), mergedValues, context);
    issues.push(...ruleIssues.filter(({ field }) => !(field in invalidValues)));

    return issues.length > 0 ? { success: false, issues } : { success: true, data };
  };

  /** Returns the text of a stored value, or null for a blank. Masked unless `isRevealed`. */
  const formatValue = (name, value, context, { isRevealed = false } = {}) => {
    if (isBlank(value)) return null;
    const field = fieldsByName.get(name);
    const text = field.format(value, context);
    return field.isSensitive && !isRevealed && value !== UNKNOWN ? maskNumber(text) : text;
  };

  /** Returns the label of the group that `name` belongs to, or the field's own. */
  const getGroupLabel = (name, context) => {
    const field = getField(name, context);
    return groups[field.group]?.label ?? field.label;
  };

  /** Returns the text of the whole group that `name` belongs to, or null for a blank. */
  const formatGroup = (name, values, context, options) => {
    const format = groups[fieldsByName.get(name).group]?.format;
    if (format) return format(values) || null;
    const texts = getFieldGroup(name).map((member) =>
      formatValue(member, values[member], context, options),
    );
    return texts.filter(Boolean).join(" · ") || null;
  };

  return {
    fields,
    groups,
    rules,
    blankValues: Object.fromEntries(fields.map(({ name, emptyValue }) => [name, emptyValue])),
    getField,
    getFields,
    getSections,
    getFieldGroup,
    getGroupLabel,
    createSchema,
    parseChanges,
    formatValue,
    formatGroup,
  };
};
