import { Fragment } from "react";

import { getDisplaySections } from "../../../domain/records/displaySections";
import Card from "../common/Card";
import DetailRow from "../common/DetailRow";
import SectionLabel from "../common/SectionLabel";
import SensitiveRow from "./SensitiveRow";

const getEditAction = ({ title, rows }, onEdit) =>
  onEdit && { label: "Edit", "aria-label": `Edit ${title}`, onPress: () => onEdit(rows[0].name) };

/**
 * The read view of a record: all sections, or those in `sectionIds`. With `onEdit(fieldName)` each
 * section has an Edit action. `rowProps` adds `DetailRow` props by field name, such as `onPress`.
 */
const RecordView = ({ record, values, context, sectionIds, onEdit, rowProps }) => {
  const sections = getDisplaySections(record, values, context).filter(
    ({ id, rows }) => rows.length > 0 && (sectionIds?.includes(id) ?? true),
  );

  const renderRow = ({ name, icon, label, text, detail, isSensitive }) => {
    const revealedText =
      isSensitive && text && record.formatGroup(name, values, context, { isRevealed: true });
    if (revealedText && revealedText !== text) {
      return (
        <SensitiveRow
          key={name}
          icon={icon}
          label={label}
          maskedText={text}
          revealedText={revealedText}
        />
      );
    }
    const value = text && detail ? `${text} · ${detail}` : text;
    return <DetailRow key={name} icon={icon} label={label} value={value} {...rowProps?.[name]} />;
  };

  return sections.map((section) => (
    <Fragment key={section.id}>
      {Boolean(section.title) && (
        <SectionLabel action={getEditAction(section, onEdit)}>{section.title}</SectionLabel>
      )}
      <Card hasRows>{section.rows.map(renderRow)}</Card>
    </Fragment>
  ));
};

export default RecordView;
