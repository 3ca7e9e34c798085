import { EMBALMING_PERMISSION_OPTIONS, PACEMAKER_OPTIONS, RELEASE_OPTIONS } from "./options.js";
import { defineRecord } from "./records/defineRecord.js";
import {
  createAddressField,
  createDateTimeField,
  createMultilineField,
  createNameField,
  createPhoneField,
  createSelectField,
  createSwitchField,
  createTextField,
} from "./records/fields.js";

export const intakeRecord = defineRecord({
  sections: [
    {
      id: "firstCall",
      title: "First call",
      fields: [
        createNameField({
          name: "callerName",
          label: "Caller",
          icon: "account-outline",
          isPerson: true,
          fillsFromPerson: { phone: "callerPhone", relationship: "callerRelationship" },
        }),
        createPhoneField({ name: "callerPhone", label: "Caller’s phone", icon: "phone-outline" }),
        createTextField({
          name: "callerRelationship",
          label: "Relationship or role",
          icon: "account-multiple-outline",
          isHiddenWhenBlank: true,
        }),
        createSwitchField({
          name: "isCallerFamily",
          label: "The caller is family",
          icon: "account-heart-outline",
          isHiddenWhenBlank: true,
        }),
        createAddressField({
          name: "removalAddress",
          label: "Removal address",
          icon: "map-marker-outline",
        }),
        createMultilineField({
          name: "accessNotes",
          label: "Access notes",
          icon: "stairs",
          hint: "Stairs, entry code, size, who will be there",
        }),
        createSelectField({
          name: "releaseStatus",
          label: "Release",
          icon: "file-check-outline",
          options: RELEASE_OPTIONS,
        }),
        createNameField({
          name: "releasedBy",
          label: "Released by",
          icon: "doctor",
          isHiddenWhenBlank: true,
        }),
      ],
    },
    {
      id: "careAlerts",
      title: "Care alerts",
      fields: [
        createSelectField({
          name: "pacemaker",
          label: "Pacemaker or implant",
          icon: "heart-flash",
          options: PACEMAKER_OPTIONS,
        }),
        createSelectField({
          name: "embalmingPermission",
          label: "Embalming permission",
          icon: "water-outline",
          options: EMBALMING_PERMISSION_OPTIONS,
        }),
        createNameField({
          name: "embalmingDecidedBy",
          label: "Given or refused by",
          icon: "account-check-outline",
          isPerson: true,
          isHiddenWhenBlank: true,
        }),
        createDateTimeField({
          name: "embalmingDecidedAt",
          label: "Given or refused on",
          icon: "clock-outline",
          isHiddenWhenBlank: true,
        }),
        createTextField({
          name: "infectionPrecautions",
          label: "Infection precautions",
          icon: "biohazard",
          hint: "Leave blank if there are none",
        }),
      ],
    },
  ],
});

const PACEMAKER_ALERTS = {
  yes: { tone: "error", title: "Pacemaker", detail: "Remove before cremation" },
  unknown: { tone: "warning", title: "Pacemaker unknown", detail: "Check before cremation" },
};

const getPacemakerAlert = ({ pacemaker }) =>
  PACEMAKER_ALERTS[pacemaker] && {
    id: "pacemaker",
    icon: "heart-flash",
    ...PACEMAKER_ALERTS[pacemaker],
  };

const getEmbalmingAlert = ({ embalmingPermission, embalmingDecidedBy }) =>
  embalmingPermission === "refused" && {
    id: "embalmingPermission",
    icon: "water-off-outline",
    tone: "error",
    title: "Do not embalm",
    detail: embalmingDecidedBy
      ? `Permission refused by ${embalmingDecidedBy}`
      : "Permission refused",
  };

// What people write in place of leaving the field blank.
const NO_PRECAUTIONS = /^(no|none|none known|nil|n\/?a|-)\.?$/i;

const getInfectionAlert = ({ infectionPrecautions }) =>
  infectionPrecautions &&
  !NO_PRECAUTIONS.test(infectionPrecautions) && {
    id: "infectionPrecautions",
    icon: "biohazard",
    tone: "error",
    title: "Infection precautions",
    detail: infectionPrecautions,
  };

/** Returns `[{ id, icon, tone, title, detail }]`. `id` is the name of the intake field. */
export const getCareAlerts = (intakeValues) =>
  [getPacemakerAlert, getEmbalmingAlert, getInfectionAlert]
    .map((getAlert) => getAlert(intakeValues ?? {}))
    .filter(Boolean);

const PACEMAKER_SUMMARIES = {
  yes: "Pacemaker",
  no: "No pacemaker",
  unknown: "Pacemaker unknown",
  removed: "Pacemaker removed",
};
const EMBALMING_SUMMARIES = { given: "Embalming permitted", refused: "Embalming refused" };

/** States both answers, also those that raise no alert: "No pacemaker · Embalming permitted". */
export const describeCare = ({ pacemaker, embalmingPermission }) =>
  [
    PACEMAKER_SUMMARIES[pacemaker] ?? "Pacemaker not recorded",
    EMBALMING_SUMMARIES[embalmingPermission] ?? "No embalming permission",
  ].join(" · ");
