import { formatShortZonedDateTime, getZonedDate, toInstant } from "./zonedTime.js";

test.each([
  ["2027-01-14", "America/Los_Angeles", "2027-01-14T19:00Z"],
  ["2027-07-14", "America/Los_Angeles", "2027-07-14T18:00Z"],
  ["2027-01-14", "America/St_Johns", "2027-01-14T14:30Z"],
])("11:00 on %s in %s is %s", (date, timeZone, expected) => {
  expect(toInstant(date, "11:00", timeZone)).toBe(Date.parse(expected));
});

test("23:30 in Los Angeles keeps its day", () => {
  expect(getZonedDate(Date.parse("2027-01-10T07:30Z"), "America/Los_Angeles")).toBe("2027-01-09");
});

test("an instant is formatted in the given time zone", () => {
  expect(formatShortZonedDateTime(Date.parse("2027-01-14T16:00Z"), "America/Toronto")).toBe(
    "Thu, Jan 14 at 11:00 AM",
  );
});
