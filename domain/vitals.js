import { describeAge } from "./age.js";
import { formatCalendarDate, isCalendarDate } from "./calendarDate.js";
import {
  formatGovernmentNumber,
  parseGovernmentNumber,
  parseIdNumber,
} from "./governmentNumber.js";
import {
  DATE_QUALIFIER_OPTIONS,
  ID_TYPE_OPTIONS,
  PLACE_OF_DEATH_TYPE_OPTIONS,
  SEX_OPTIONS,
} from "./options.js";
import { formatLegalName } from "./personName.js";
import { defineRecord } from "./records/defineRecord.js";
import {
  createAddressField,
  createDateField,
  createMultilineField,
  createNameField,
  createParsedTextSchema,
  createSelectField,
  createTextField,
  createTimeField,
} from "./records/fields.js";

const NAME_PART = { icon: "account-outline", group: "name" };
const ID_PART = {
  icon: "card-account-details-outline",
  group: "id",
  countries: ["CA"],
  isHalfWidth: true,
};

export const vitalsRecord = defineRecord({
  sections: [
    {
      id: "name",
      title: "Name",
      fields: [
        createNameField({
          ...NAME_PART,
          name: "firstName",
          label: "First name",
          isHalfWidth: true,
        }),
        createNameField({
          ...NAME_PART,
          name: "middleName",
          label: "Middle name",
          isHalfWidth: true,
        }),
        createNameField({ ...NAME_PART, name: "lastName", label: "Last name", isRequired: true }),
        createNameField({ ...NAME_PART, name: "suffix", label: "Suffix" }),
        createNameField({
          name: "otherNames",
          label: "Other names",
          icon: "account-multiple-outline",
          hint: "Name at birth, or also known as",
          isHiddenWhenBlank: true,
        }),
        createSelectField({
          name: "sex",
          label: "Sex",
          icon: "gender-male-female",
          options: SEX_OPTIONS,
        }),
      ],
    },
    {
      id: "dates",
      title: "Dates",
      fields: [
        createDateField({
          name: "dob",
          label: "Date of birth",
          icon: "calendar-outline",
          isPastOnly: true,
          allowsUnknown: true,
        }),
        createDateField({
          name: "dod",
          label: "Date of death",
          icon: "calendar-outline",
          isPastOnly: true,
          describe: ({ dob, dod }) => describeAge(dob, dod),
        }),
        createSelectField({
          name: "dodQualifier",
          label: "Date qualifier",
          hint: "Leave blank if the date of death is exact",
          icon: "calendar-question-outline",
          options: DATE_QUALIFIER_OPTIONS,
          isHiddenWhenBlank: true,
        }),
        createTimeField({
          name: "timeOfDeath",
          label: "Time of death",
          icon: "clock-outline",
          allowsUnknown: true,
        }),
      ],
    },
    {
      id: "identification",
      title: "Identification",
      fields: [
        createTextField({
          name: "govIdNumber",
          label: "SSN or SIN",
          byCountry: { US: { label: "SSN" }, CA: { label: "SIN" } },
          icon: "shield-account-outline",
          input: "digits",
          isSensitive: true,
          allowsUnknown: true,
          createSchema: (context) =>
            createParsedTextSchema((text) => parseGovernmentNumber(text, context)),
          format: formatGovernmentNumber,
        }),
        createSelectField({
          ...ID_PART,
          name: "idType",
          label: "ID type",
          options: ID_TYPE_OPTIONS,
        }),
        createTextField({
          ...ID_PART,
          name: "idNumber",
          label: "ID number",
          input: "code",
          isSensitive: true,
          createSchema: () => createParsedTextSchema(parseIdNumber),
        }),
      ],
    },
    {
      id: "death",
      title: "Details of death",
      fields: [
        createTextField({
          name: "placeOfDeath",
          label: "Place of death",
          icon: "map-marker-outline",
          input: "place",
        }),
        createSelectField({
          name: "placeOfDeathType",
          label: "Type of place",
          icon: "hospital-building",
          options: PLACE_OF_DEATH_TYPE_OPTIONS,
        }),
        createAddressField({
          name: "deathAddress",
          label: "Address where death occurred",
          icon: "map-outline",
        }),
        createTextField({
          name: "countyOfDeath",
          label: "County of death",
          icon: "map-marker-radius-outline",
          input: "place",
          countries: ["US"],
          allowsUnknown: true,
        }),
        createMultilineField({
          name: "causeOfDeath",
          label: "Cause of death",
          icon: "clipboard-pulse-outline",
        }),
      ],
    },
  ],
  groups: {
    name: { label: "Legal name", format: formatLegalName },
    id: { label: "ID" },
  },
  rules: [
    {
      fields: ["dob", "dod"],
      getError: ({ dob, dod }) =>
        isCalendarDate(dob) && isCalendarDate(dod) && dod < dob
          ? `The date of death, ${formatCalendarDate(dod)}, is before the date of birth, ${formatCalendarDate(dob)}`
          : null,
    },
    {
      fields: ["idType", "idNumber"],
      errorField: "idNumber",
      getError: ({ idType, idNumber }) => (idType && !idNumber ? "Required with an ID type" : null),
    },
  ],
});

export const createVitalsSchema = ({ country, currentDate }) =>
  vitalsRecord.createSchema({ country, currentDate });
