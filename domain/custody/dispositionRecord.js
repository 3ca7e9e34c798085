import { DISPOSITION_OPTIONS } from "../options.js";
import { defineRecord } from "../records/defineRecord.js";
import { createSelectField } from "../records/fields.js";

/** The `disposition` of the demographics, which is required before a decedent leaves our care. */
export const dispositionRecord = defineRecord({
  sections: [
    {
      id: "disposition",
      fields: [
        createSelectField({
          name: "disposition",
          label: "What has the family chosen?",
          hint: "Needed before a release or a cremation. It can be changed later in Demographics.",
          options: ({ country }) => DISPOSITION_OPTIONS[country],
          isRequired: true,
          requiredMessage: "Choose the disposition",
        }),
      ],
    },
  ],
});
