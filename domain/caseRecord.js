import { CASE_STATUS_LABELS } from "./caseStatus.js";
import { getMemberName } from "./memberName.js";
import { defineRecord } from "./records/defineRecord.js";
import { createSelectField } from "./records/fields.js";
import { vitalsRecord } from "./vitals.js";

const caseTypeField = createSelectField({
  name: "caseType",
  label: "Case type",
  icon: "folder-outline",
  isRequired: true,
  requiredMessage: "Choose a case type",
  options: ({ organisation }) =>
    organisation.caseTypes.map(({ id, name }) => ({ value: id, label: name })),
});

/** Its context also has `members`, the staff directory. */
export const caseRecord = defineRecord({
  sections: [
    {
      id: "case",
      title: "Case",
      fields: [
        createSelectField({
          name: "status",
          label: "Status",
          icon: "check-circle-outline",
          isRequired: true,
          options: Object.entries(CASE_STATUS_LABELS).map(([value, label]) => ({ value, label })),
        }),
        caseTypeField,
        createSelectField({
          name: "directorId",
          label: "Director",
          icon: "account-tie-outline",
          options: ({ members }) =>
            members
              .filter(({ role, isActive }) => isActive && role === "director")
              .map(({ id, displayName }) => ({ value: id, label: displayName })),
          format: (userId, { members }) => getMemberName(members, userId),
        }),
      ],
    },
  ],
});

const NEW_CASE_VITALS = ["firstName", "lastName", "dod", "placeOfDeath"];

export const newCaseRecord = defineRecord({
  sections: [
    {
      id: "case",
      title: "Decedent",
      fields: [
        caseTypeField,
        ...NEW_CASE_VITALS.map((name) => ({ ...vitalsRecord.getField(name), group: undefined })),
      ],
    },
  ],
});
