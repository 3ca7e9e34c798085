import { getHandler } from "./registry.js";

// A newer app version may have written an event whose type or field this version does not declare.
const UNDECLARED_HANDLER = { title: "Change" };

const describeChange = (record, change, context) => {
  const field = record?.getField(change.field, context);
  if (!field || field.isHidden) return null;
  const { name, label } = field;
  if (!("to" in change)) return { name, label, hasValues: false };

  const from = record.formatValue(name, change.from, context);
  const to = record.formatValue(name, change.to, context);
  return from === to ? null : { name, label, hasValues: true, from, to };
};

/**
 * Returns `{ title, changes: [{ name, label, hasValues, from, to }] }`. `from` and `to` are null
 * for a blank. A sensitive or unaudited field has no values.
 */
export const describeAuditEvent = (event, context) => {
  const { title, record } = getHandler(event) ?? UNDECLARED_HANDLER;
  const changes = event.changes.map((change) => describeChange(record, change, context));
  return { title, changes: changes.filter(Boolean) };
};
