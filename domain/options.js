// The certificate's lists are stored as their labels, which the office system prints as they are.
// Source: the US Standard Certificate of Death (2003). The Canadian lists are Laurel's own.

export const UNKNOWN = "Unknown";
export const CREMATION = "Cremation";

export const toOptions = (labels) => labels.map((label) => ({ value: label, label }));

export const SEX_OPTIONS = toOptions(["Male", "Female", "X", UNKNOWN]);

export const YES_NO_OPTIONS = toOptions(["Yes", "No", UNKNOWN]);

const MARITAL_STATUSES = [
  "Married",
  "Married, but separated",
  "Widowed",
  "Divorced",
  "Never married",
];

export const MARITAL_STATUS_OPTIONS = {
  US: toOptions([...MARITAL_STATUSES, UNKNOWN]),
  CA: toOptions([...MARITAL_STATUSES, "Common-law", UNKNOWN]),
};

export const PLACE_OF_DEATH_TYPE_OPTIONS = toOptions([
  "Hospital inpatient",
  "Emergency room or outpatient",
  "Dead on arrival",
  "Hospice facility",
  "Nursing home or long-term care",
  "Decedent's home",
  "Other",
]);

export const EDUCATION_OPTIONS = {
  US: toOptions([
    "8th grade or less",
    "9th to 12th grade, no diploma",
    "High school graduate or GED",
    "Some college, no degree",
    "Associate",
    "Bachelor's",
    "Master's",
    "Doctorate or professional",
    UNKNOWN,
  ]),
  CA: toOptions([
    "No certificate or diploma",
    "High school diploma",
    "Trades certificate",
    "College or CEGEP diploma",
    "Bachelor's",
    "Graduate or professional degree",
    UNKNOWN,
  ]),
};

export const RACE_OPTIONS = toOptions([
  "White",
  "Black or African American",
  "American Indian or Alaska Native",
  "Asian Indian",
  "Chinese",
  "Filipino",
  "Japanese",
  "Korean",
  "Vietnamese",
  "Other Asian",
  "Native Hawaiian",
  "Guamanian or Chamorro",
  "Samoan",
  "Other Pacific Islander",
  "Other",
  UNKNOWN,
]);

export const HISPANIC_ORIGIN_OPTIONS = toOptions([
  "No",
  "Mexican, Mexican American, Chicano",
  "Puerto Rican",
  "Cuban",
  "Other",
  UNKNOWN,
]);

const DISPOSITIONS = ["Burial", CREMATION, "Donation", "Entombment"];

export const DISPOSITION_OPTIONS = {
  US: toOptions([...DISPOSITIONS, "Removal from state", "Other"]),
  CA: toOptions([...DISPOSITIONS, "Removal from province", "Other"]),
};

export const ID_TYPE_OPTIONS = toOptions([
  "Driver's licence",
  "Health card",
  "Provincial photo ID",
  "Passport",
  "Birth certificate",
  "Citizenship certificate",
  "Permanent resident card",
  "Status card",
  "Canadian Forces ID",
  "Other",
]);

export const DATE_QUALIFIER_OPTIONS = [
  { value: "approximate", label: "Approximate" },
  { value: "found", label: "Found on this date" },
];

export const RELEASE_OPTIONS = [
  { value: "physician", label: "Released by the physician" },
  { value: "coroner", label: "Released by the coroner or medical examiner" },
  { value: "pending", label: "Not released yet" },
];

export const PACEMAKER_OPTIONS = [
  { value: "yes", label: "Yes" },
  { value: "no", label: "No" },
  { value: "unknown", label: UNKNOWN },
  { value: "removed", label: "Removed" },
];

export const EMBALMING_PERMISSION_OPTIONS = [
  { value: "given", label: "Given" },
  { value: "refused", label: "Refused" },
];
