import {
  DISPOSITION_OPTIONS,
  EDUCATION_OPTIONS,
  HISPANIC_ORIGIN_OPTIONS,
  MARITAL_STATUS_OPTIONS,
  RACE_OPTIONS,
  toOptions,
  YES_NO_OPTIONS,
} from "./options.js";
import { defineRecord } from "./records/defineRecord.js";
import {
  createAddressField,
  createMultiSelectField,
  createNameField,
  createSelectField,
  createTextField,
} from "./records/fields.js";

const US_ONLY = ["US"];
const BIRTH_NAME_HINT = "With the last name before any marriage";

export const demographicsRecord = defineRecord({
  sections: [
    {
      id: "heritage",
      title: "Heritage",
      fields: [
        createMultiSelectField({
          name: "ancestries",
          label: "Ancestries",
          icon: "earth",
          options: ({ organisation }) => toOptions(organisation.ancestryOptions ?? []),
        }),
        createMultiSelectField({
          name: "race",
          label: "Race",
          icon: "account-group-outline",
          options: RACE_OPTIONS,
          separator: "; ",
        }),
        createTextField({
          name: "raceDetail",
          label: "Tribe or other race",
          icon: "account-group-outline",
          input: "place",
          isHiddenWhenBlank: true,
        }),
        createSelectField({
          name: "hispanicOrigin",
          label: "Hispanic origin",
          icon: "flag-outline",
          options: HISPANIC_ORIGIN_OPTIONS,
          countries: US_ONLY,
        }),
        createTextField({
          name: "hispanicOriginDetail",
          label: "Other Hispanic origin",
          icon: "flag-outline",
          input: "place",
          countries: US_ONLY,
          isHiddenWhenBlank: true,
        }),
        createTextField({
          name: "birthplace",
          label: "Birthplace",
          icon: "map-marker-outline",
          input: "place",
          allowsUnknown: true,
          byCountry: {
            US: { hint: "City and state, or country" },
            CA: { hint: "City and province, or country" },
          },
        }),
      ],
    },
    {
      id: "work",
      title: "Education and work",
      fields: [
        createSelectField({
          name: "education",
          label: "Education",
          icon: "school-outline",
          options: ({ country }) => EDUCATION_OPTIONS[country],
        }),
        createTextField({
          name: "occupation",
          label: "Occupation",
          icon: "briefcase-outline",
          hint: "The work of most of their life, not “retired”",
          allowsUnknown: true,
        }),
        createTextField({
          name: "industry",
          label: "Industry",
          icon: "domain",
          allowsUnknown: true,
        }),
        createSelectField({
          name: "armedForces",
          label: "Served in the US armed forces",
          icon: "medal-outline",
          options: YES_NO_OPTIONS,
          countries: US_ONLY,
        }),
      ],
    },
    {
      id: "family",
      title: "Marriage and parents",
      fields: [
        createSelectField({
          name: "maritalStatus",
          label: "Marital status",
          icon: "ring",
          options: ({ country }) => MARITAL_STATUS_OPTIONS[country],
        }),
        createNameField({
          name: "spouseName",
          label: "Surviving spouse",
          icon: "account-heart-outline",
          hint: BIRTH_NAME_HINT,
          allowsUnknown: true,
          isPerson: true,
        }),
        createNameField({
          name: "fatherName",
          label: "Father’s name",
          icon: "account-outline",
          allowsUnknown: true,
          isPerson: true,
        }),
        createNameField({
          name: "motherName",
          label: "Mother’s name",
          icon: "account-outline",
          hint: BIRTH_NAME_HINT,
          allowsUnknown: true,
          isPerson: true,
        }),
      ],
    },
    {
      id: "residence",
      title: "Residence",
      fields: [
        createAddressField({
          name: "residenceAddress",
          label: "Home address",
          icon: "home-outline",
        }),
        createTextField({
          name: "residenceCounty",
          label: "County of residence",
          icon: "map-marker-radius-outline",
          input: "place",
          countries: US_ONLY,
          allowsUnknown: true,
        }),
        createSelectField({
          name: "insideCityLimits",
          label: "Inside city limits",
          icon: "city-variant-outline",
          options: YES_NO_OPTIONS,
          countries: US_ONLY,
        }),
      ],
    },
    {
      id: "informant",
      title: "Informant",
      fields: [
        createNameField({
          name: "informantName",
          label: "Informant’s name",
          icon: "account-voice",
          isPerson: true,
          fillsFromPerson: { relationship: "informantRelationship" },
        }),
        createTextField({
          name: "informantRelationship",
          label: "Relationship to the decedent",
          icon: "account-multiple-outline",
        }),
        createAddressField({
          name: "informantAddress",
          label: "Informant’s address",
          icon: "email-outline",
        }),
      ],
    },
    {
      id: "disposition",
      title: "Disposition",
      fields: [
        createSelectField({
          name: "disposition",
          label: "Disposition",
          icon: "flower-outline",
          options: ({ country }) => DISPOSITION_OPTIONS[country],
        }),
        createTextField({
          name: "dispositionPlace",
          label: "Place of disposition",
          icon: "map-marker-outline",
          input: "place",
          hint: "Cemetery, crematory or other place, with its city",
        }),
      ],
    },
  ],
});
