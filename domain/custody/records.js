// The `changedFields` of each custody mutation.
import { z } from "zod";

import { getLengthError, MAX_TAG_CODE_LENGTH } from "../limits.js";
import { PACEMAKER_OPTIONS } from "../options.js";
import { createFailure, createSuccess } from "../parseResult.js";
import { defineRecord } from "../records/defineRecord.js";
import {
  createMultilineField,
  createNameField,
  createSelectField,
  createSwitchField,
  createTextField,
} from "../records/fields.js";
import { toTransform } from "../records/fieldSchema.js";
import { normalizeTagCode } from "../tagCode.js";
import { isChecklistRequiredAt, isPacemakerCleared } from "./rules.js";
import { formatTagCode } from "./tags.js";

export const CHECKLIST_REQUIRED_MESSAGE =
  "A decedent goes to a crematory through the cremation checklist.";

export const parseTagCode = (text) => {
  const code = normalizeTagCode(text);
  if (!code) return createFailure("Enter the code on the tag");
  const lengthError = getLengthError(code, MAX_TAG_CODE_LENGTH);
  return lengthError ? createFailure(lengthError) : createSuccess(code);
};

const createCodeField = (declaration) =>
  createTextField({
    name: "code",
    label: "Tag",
    icon: "tag-outline",
    isRequired: true,
    requiredMessage: "Scan a tag or generate a code",
    createSchema: () => z.string().transform(toTransform(parseTagCode)),
    format: formatTagCode,
    toInput: (code) => code ?? "",
    ...declaration,
  });

const createLocationField = (declaration) =>
  createTextField({
    name: "location",
    label: "Location",
    icon: "map-marker-outline",
    isRequired: true,
    requiredMessage: "Choose or enter a location",
    ...declaration,
  });

const replacedCodeField = createCodeField({
  name: "replacedCode",
  label: "First recorded as",
  isRequired: false,
  isHiddenWhenBlank: true,
});

const defineEntry = (title, fields, rules) =>
  defineRecord({ sections: [{ id: "entry", title, fields }], rules });

export const assignmentRecord = defineEntry(
  "Assign tag",
  [
    createCodeField(),
    createSelectField({
      name: "kind",
      label: "The tag is on",
      icon: "account-outline",
      isRequired: true,
      options: [
        { value: "decedent", label: "The decedent" },
        { value: "item", label: "An item" },
      ],
    }),
    createTextField({
      name: "label",
      label: "Item",
      icon: "ring",
      hint: "Describe what you see, such as “yellow metal ring, clear stone”",
      isHiddenWhenBlank: true,
    }),
    createLocationField(),
    replacedCodeField,
  ],
  [
    {
      fields: ["kind", "label"],
      errorField: "label",
      getError: ({ kind, label }) => kind === "item" && !label && "Describe the item",
    },
    {
      fields: ["kind", "location"],
      errorField: "location",
      getError: ({ kind, location }, { organisation }) =>
        location &&
        isChecklistRequiredAt(organisation, { kind }, location) &&
        CHECKLIST_REQUIRED_MESSAGE,
    },
  ],
);

export const remainsRecord = defineEntry("Receive cremated remains", [
  createCodeField(),
  createTextField({
    name: "discNumber",
    label: "Disc number",
    icon: "numeric",
    hint: "On the steel disc from the crematory",
    isRequired: true,
    requiredMessage: "Enter the number on the disc",
  }),
  createTextField({
    name: "container",
    label: "Container",
    icon: "archive-outline",
    hint: "Such as “temporary container” or “walnut urn”",
    isRequired: true,
    requiredMessage: "Describe the container",
  }),
  createLocationField(),
  replacedCodeField,
]);

export const checkInRecord = defineEntry("Check in", [createCodeField(), createLocationField()]);

export const verificationRecord = defineEntry("Verify identity", [
  createCodeField(),
  createSwitchField({ name: "isMatch", label: "Match", icon: "shield-check-outline" }),
]);

export const releaseRecord = defineEntry("Release", [
  createCodeField(),
  createNameField({
    name: "recipientName",
    label: "Released to",
    icon: "account-outline",
    isRequired: true,
    requiredMessage: "Enter who is taking custody",
    isPerson: true,
    fillsFromPerson: { relationship: "recipientRelationship" },
  }),
  createTextField({
    name: "recipientRelationship",
    label: "Relationship or organisation",
    icon: "account-multiple-outline",
    isRequired: true,
    requiredMessage: "Enter their relationship or organisation",
  }),
  createMultilineField({ name: "note", label: "Note", icon: "note-text-outline" }),
]);

export const CREMATION_CONFIRMATIONS = [
  {
    name: "isAuthorised",
    label: "Authorisation is signed",
    icon: "file-sign",
    requiredMessage: "Confirm the authorisation",
  },
  {
    name: "hasPermit",
    label: "Permit is issued",
    icon: "file-certificate-outline",
    requiredMessage: "Confirm the permit",
  },
  {
    name: "areBelongingsChecked",
    label: "Belongings are accounted for",
    icon: "ring",
    requiredMessage: "Confirm the belongings",
  },
];

const PACEMAKER_MESSAGE = "Cremation can go ahead only if the answer is No or Removed";

const createConfirmationField = (declaration) =>
  createSwitchField({
    isRequired: true,
    createSchema: () => z.literal(true, declaration.requiredMessage),
    ...declaration,
  });

export const cremationRecord = defineEntry("Send to cremation", [
  createCodeField({ requiredMessage: "Scan the tag on the decedent" }),
  createSelectField({
    name: "pacemaker",
    label: "Pacemaker or implant",
    icon: "heart-flash",
    options: PACEMAKER_OPTIONS,
    isRequired: true,
    requiredMessage: PACEMAKER_MESSAGE,
    createSchema: () => z.string().refine(isPacemakerCleared, PACEMAKER_MESSAGE),
  }),
  ...CREMATION_CONFIRMATIONS.map(createConfirmationField),
  createSwitchField({ name: "isInHouse", label: "In-house", icon: "home-outline" }),
  createLocationField({ label: "Crematory", requiredMessage: "Enter the crematory" }),
]);

export const voidRecord = defineEntry("Void entry", [
  createCodeField(),
  createMultilineField({
    name: "reason",
    label: "Reason",
    icon: "note-text-outline",
    isRequired: true,
    requiredMessage: "Say what was wrong with the entry",
  }),
]);
