import { describeAge, formatAge, formatLifeYears } from "./age.js";

test.each([
  ["2027-01-08", "2027-01-08", "Under 1 day"],
  ["2027-01-07", "2027-01-08", "1 day"],
  ["2026-12-09", "2027-01-08", "30 days"],
  ["2026-12-08", "2027-01-08", "1 month"],
  ["2026-01-09", "2027-01-08", "11 months"],
  ["1941-03-12", "2027-01-08", "85 years"],
  ["1940-02-29", "2027-02-28", "86 years"],
  ["Unknown", "2027-01-08", null],
  ["1941-03-12", null, null],
])("the age from %s to %s is %s", (dob, dod, expected) => {
  expect(formatAge(dob, dod)).toBe(expected);
});

test.each([
  ["1941-03-12", "2027-01-08", "1941–2027"],
  ["1941-03-12", null, "Born 1941"],
  ["Unknown", "2027-01-08", "Died 2027"],
  [null, null, null],
])("the years from %s to %s read %s", (dob, dod, expected) => {
  expect(formatLifeYears(dob, dod)).toBe(expected);
});

test.each([
  ["1954-06-02", "2027-01-06", "Aged 72"],
  ["2026-10-02", "2027-01-06", "Aged 3 months"],
  ["2027-01-06", "2027-01-06", "Aged under 1 day"],
  ["Unknown", "2027-01-06", null],
])("born %s and died %s is described as %s", (dob, dod, expected) => {
  expect(describeAge(dob, dod)).toBe(expected);
});
