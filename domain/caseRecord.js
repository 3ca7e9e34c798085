import { defineRecord } from "./records/defineRecord.js";
import { createSelectField } from "./records/fields.js";
import { vitalsRecord } from "./vitals.js";

export const caseTypeField = createSelectField({
  name: "caseType",
  label: "Case type",
  icon: "folder-outline",
  isRequired: true,
  requiredMessage: "Choose a case type",
  options: ({ organisation }) =>
    organisation.caseTypes.map(({ id, name }) => ({ value: id, label: name })),
});

export const NEW_CASE_VITALS = ["firstName", "lastName", "dod", "placeOfDeath"];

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
