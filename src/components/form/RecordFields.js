import { Fragment } from "react";

import Card from "../common/Card";
import SectionLabel from "../common/SectionLabel";
import FieldRow from "./FieldRow";
import RecordField from "./RecordField";

const getVisibleSections = ({ record, context }, sectionIds, fieldNames) =>
  record
    .getSections(context)
    .filter(({ id }) => sectionIds?.includes(id) ?? true)
    .map((section) => ({
      ...section,
      fields: section.fields.filter(
        ({ name, isHidden }) => !isHidden && (fieldNames?.includes(name) ?? true),
      ),
    }))
    .filter(({ fields }) => fields.length > 0);

const groupIntoRows = (fields, isHalfWidth) => {
  const rows = [];
  for (const field of fields) {
    const lastRow = rows[rows.length - 1];
    const hasFreeHalf = lastRow?.length === 1 && isHalfWidth(lastRow[0]);
    if (hasFreeHalf && isHalfWidth(field)) lastRow.push(field);
    else rows.push([field]);
  }
  return rows;
};

/**
 * Renders the form's sections: all, or those in `sectionIds`, or only the fields in `fieldNames`.
 *
 *   people        `[{ name, relationship, phone }]`, offered by person fields
 *   addresses     `[{ label, address }]`, offered by "Same as…" besides the record's own
 *   renderInputs  `{ [fieldName]: (inputProps) => element }` replaces a field's input
 */
const RecordFields = ({
  form,
  sectionIds,
  fieldNames,
  hasTitles = true,
  people,
  addresses,
  renderInputs,
}) => {
  const sections = getVisibleSections(form, sectionIds, fieldNames);
  const visibleFields = sections.flatMap(({ fields }) => fields);
  // The notice that replaces a blocked field needs the whole row.
  const isHalfWidth = (field) => field.isHalfWidth && !form.findBlockedEdit(field.name);

  return sections.map(({ id, title, fields }) => (
    <Fragment key={id}>
      {hasTitles && Boolean(title) && <SectionLabel>{title}</SectionLabel>}
      <Card>
        {groupIntoRows(fields, isHalfWidth).map((row) => (
          <FieldRow key={row[0].name}>
            {row.map((field) => (
              <RecordField
                key={field.name}
                form={form}
                field={field}
                nextField={visibleFields[visibleFields.indexOf(field) + 1]}
                people={people}
                addresses={addresses}
                renderInput={renderInputs?.[field.name]}
              />
            ))}
          </FieldRow>
        ))}
      </Card>
    </Fragment>
  ));
};

export default RecordFields;
