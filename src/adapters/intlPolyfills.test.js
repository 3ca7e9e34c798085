import { getZonedTime, toInstant } from "../../domain/zonedTime";

beforeAll(() => {
  // Node's complete Intl would keep the polyfills from installing.
  for (const name of ["DateTimeFormat", "Locale", "NumberFormat", "PluralRules"]) delete Intl[name];
  require("./intlPolyfills");
});

describe.each([
  ["America/Los_Angeles", "2027-01-14", "2027-01-14T19:00:00Z"],
  ["America/Toronto", "2027-07-14", "2027-07-14T15:00:00Z"],
  ["America/Regina", "2027-07-14", "2027-07-14T17:00:00Z"],
  ["America/St_Johns", "2027-01-14", "2027-01-14T14:30:00Z"],
])("11:00 in %s on %s", (timeZone, date, instant) => {
  test(`is stored as ${instant}`, () => {
    expect(toInstant(date, "11:00", timeZone)).toBe(Date.parse(instant));
  });

  test(`is shown for ${instant}`, () => {
    expect(getZonedTime(Date.parse(instant), timeZone)).toBe("11:00");
  });
});

test("numbers keep their thousands separator", () => {
  expect((10000).toLocaleString("en-US")).toBe("10,000");
});
