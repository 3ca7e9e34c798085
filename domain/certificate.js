import { demographicsRecord } from "./demographics.js";
import { isBlank } from "./records/fieldSchema.js";
import { vitalsRecord } from "./vitals.js";

const RECORDS = { vitals: vitalsRecord, demographics: demographicsRecord };
const MARRIED_STATUSES = ["Married", "Married, but separated", "Common-law"];

const isMarried = ({ demographics }) => MARRIED_STATUSES.includes(demographics?.maritalStatus);
const isUnitedStates = (_, { country }) => country === "US";
const isAtNeed = (_, { isPreNeed }) => !isPreNeed;

// For the fields whose own label is too long for a chip.
const SHORT_LABELS = {
  armedForces: "Armed forces",
  informantRelationship: "Informant’s relationship",
};

// The funeral director's items. An item is answered when all of its fields that exist in the
// country are. Its label is that of the first unanswered field.
const ITEMS = [
  { record: "vitals", fields: ["firstName", "lastName"] },
  { record: "vitals", fields: ["sex"] },
  { record: "vitals", fields: ["dob"] },
  { record: "vitals", fields: ["dod"], isApplicable: isAtNeed },
  { record: "vitals", fields: ["govIdNumber"] },
  { record: "vitals", fields: ["placeOfDeath", "placeOfDeathType"], isApplicable: isAtNeed },
  { record: "vitals", fields: ["countyOfDeath"], isApplicable: isAtNeed },
  { record: "demographics", fields: ["birthplace"] },
  { record: "demographics", fields: ["residenceAddress", "residenceCounty"] },
  { record: "demographics", fields: ["armedForces"] },
  { record: "demographics", fields: ["maritalStatus"] },
  { record: "demographics", fields: ["spouseName"], isApplicable: isMarried },
  { record: "demographics", fields: ["fatherName"] },
  { record: "demographics", fields: ["motherName"] },
  { record: "demographics", fields: ["informantName", "informantRelationship"] },
  { record: "demographics", fields: ["disposition", "dispositionPlace"] },
  { record: "demographics", fields: ["education"], isApplicable: isUnitedStates },
  { record: "demographics", fields: ["hispanicOrigin"] },
  { record: "demographics", fields: ["race"], isApplicable: isUnitedStates },
  { record: "demographics", fields: ["occupation"] },
  { record: "demographics", fields: ["industry"] },
];

const toMissingItem = (record, { name, label }) => ({
  label: SHORT_LABELS[name] ?? label,
  record,
  field: name,
});

const getItemFields = (item, context) => {
  const countryFields = RECORDS[item.record].getFields(context);
  return item.fields.flatMap((name) => countryFields.filter((field) => field.name === name));
};

/**
 * `valuesByRecord` is `{ vitals, demographics }`; either may be absent. With
 * `context.isPreNeed`, the items about the death are left out.
 * Returns `{ answeredCount, totalCount, summary, missingItems: [{ label, record, field }] }`.
 */
export const getCertificateProgress = (valuesByRecord, context) => {
  const items = ITEMS.filter((item) => item.isApplicable?.(valuesByRecord, context) ?? true)
    .map((item) => ({ record: item.record, fields: getItemFields(item, context) }))
    .filter(({ fields }) => fields.length > 0);

  const missingItems = items.flatMap(({ record, fields }) => {
    const blankField = fields.find(({ name }) => isBlank(valuesByRecord[record]?.[name]));
    return blankField ? [toMissingItem(record, blankField)] : [];
  });

  const totalCount = items.length;
  const answeredCount = totalCount - missingItems.length;
  return { answeredCount, totalCount, summary: `${answeredCount} of ${totalCount}`, missingItems };
};

/** The items that keep a draft from becoming active, in the shape of `missingItems`. */
export const listMissingDraftItems = (caseSummary) =>
  ["firstName", "lastName", "dod"]
    .filter((name) => isBlank(caseSummary[name]))
    .map((name) => toMissingItem("vitals", vitalsRecord.getField(name)));
