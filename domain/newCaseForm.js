import { newCaseRecord } from "./caseRecord.js";
import { intakeRecord } from "./intake.js";
import { defineRecord } from "./records/defineRecord.js";

const getFieldNames = (record) => record.fields.map(({ name }) => name);

export const INTAKE_FIELD_NAMES = getFieldNames(intakeRecord);
export const DEATH_FIELD_NAMES = ["dod", "placeOfDeath"];

export const isPreNeedType = ({ caseTypes }, caseTypeId) =>
  caseTypes.some(({ id, isPreNeed }) => id === caseTypeId && isPreNeed);

const familyCallerRule = {
  fields: ["callerName", "isCallerFamily"],
  errorField: "callerName",
  getError: ({ callerName, isCallerFamily }) =>
    isCallerFamily && !callerName ? "Enter a name, to save the caller as a family contact" : null,
};

/** The New case screen edits the case and its first call as one form. */
export const newCaseFormRecord = defineRecord({
  sections: [newCaseRecord, intakeRecord].flatMap((record) => record.getSections({})),
  rules: [familyCallerRule],
});

const pickFields = (values, names) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name)));

export const splitNewCaseValues = (values) => ({
  caseFields: pickFields(values, getFieldNames(newCaseRecord)),
  intakeFields: pickFields(values, INTAKE_FIELD_NAMES),
});
