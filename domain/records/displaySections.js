const createRow = (record, field, values, context) => ({
  name: field.name,
  icon: field.icon,
  label: record.getGroupLabel(field.name, context),
  text: record.formatGroup(field.name, values, context),
  detail: field.describe?.(values, context) ?? null,
  isSensitive: record.getFieldGroup(field.name).some((name) => record.getField(name).isSensitive),
});

/**
 * Returns `[{ id, title, rows: [{ name, icon, label, text, detail, isSensitive }] }]` for the read
 * view and printed pages. A group is one row; `text` is masked, and null for a blank.
 */
export const getDisplaySections = (record, values, context) =>
  record.getSections(context).map(({ id, title, fields }) => ({
    id,
    title,
    rows: fields
      .filter((field) => record.getFieldGroup(field.name)[0] === field.name)
      .map((field) => createRow(record, field, values ?? {}, context))
      .filter((row) => row.text !== null || !record.getField(row.name).isHiddenWhenBlank),
  }));
