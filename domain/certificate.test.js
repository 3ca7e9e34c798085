import { getCertificateProgress, listMissingDraftItems } from "./certificate.js";

const US = { country: "US" };
const getMissingFields = (values, context = US) =>
  getCertificateProgress(values, context).missingItems.map(({ field }) => field);

test("a case without details has answered nothing", () => {
  expect(getCertificateProgress({}, US).summary).toBe("0 of 20");
});

test("a missing item names its label, record and first blank field", () => {
  const { missingItems } = getCertificateProgress({ vitals: { lastName: "Greene" } }, US);
  expect(missingItems[0]).toEqual({ label: "First name", record: "vitals", field: "firstName" });
});

test("Unknown counts as answered", () => {
  const values = {
    vitals: { dob: "Unknown", sex: "Unknown" },
    demographics: { fatherName: "Unknown" },
  };
  expect(getCertificateProgress(values, US).answeredCount).toBe(3);
});

test("a spouse is asked for only when the decedent was married", () => {
  expect(getMissingFields({ demographics: { maritalStatus: "Married" } })).toContain("spouseName");
  expect(getMissingFields({ demographics: { maritalStatus: "Widowed" } })).not.toContain(
    "spouseName",
  );
});

test.each(["countyOfDeath", "armedForces", "hispanicOrigin", "race"])(
  "Canada is not asked for %s",
  (field) => {
    expect(getMissingFields({}, { country: "CA" })).not.toContain(field);
  },
);

test.each(["dod", "placeOfDeath", "countyOfDeath"])(
  "a pre-need case is not asked for %s",
  (field) => {
    expect(getMissingFields({}, { ...US, isPreNeed: true })).not.toContain(field);
  },
);

test("a draft with only a last name lacks a first name and a date of death", () => {
  const labels = listMissingDraftItems({ lastName: "Greene" }).map(({ label }) => label);
  expect(labels).toEqual(["First name", "Date of death"]);
});
