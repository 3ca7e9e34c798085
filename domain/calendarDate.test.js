import {
  addCalendarDays,
  formatCalendarDate,
  getLocalDate,
  parseCalendarDate,
} from "./calendarDate.js";

test.each([
  ["1941-03-12", "CA"],
  ["1941/3/12", "US"],
  ["March 12, 1941", "CA"],
  [" mar. 12th 1941 ", "US"],
  ["12 Mar 1941", "US"],
  ["12-MAR-1941", "CA"],
  ["12th of March, 1941", "CA"],
  ["March12 1941", "US"],
  ["1941 Mar 12", "CA"],
  ["1941–03–12", "US"],
  ["3/12/1941", "US"],
  ["03-12-1941", "US"],
  ["03121941", "US"],
  ["19410312", "CA"],
  ["1941MAR12", "CA"],
  ["Wednesday, March 12, 1941", "US"],
  ["Wed. the 12th of March 1941", "US"],
  ["le 12 mars 1941", "CA"],
  ["\u200e３/１２/１９４１", "US"],
])("%j is March 12, 1941 in %s", (text, country) => {
  expect(parseCalendarDate(text, { country })).toEqual({ success: true, data: "1941-03-12" });
});

test.each([
  ["25/12/1941", "1941-12-25"],
  ["12/25/1941", "1941-12-25"],
  ["3/3/1941", "1941-03-03"],
  ["20102012", "2012-10-20"],
  ["1er août 1941", "1941-08-01"],
  ["12 DÉC. 1941", "1941-12-12"],
  ["3 juil 1950", "1950-07-03"],
])("%s has one reading in Canada", (text, expected) => {
  expect(parseCalendarDate(text, { country: "CA" }).data).toBe(expected);
});

test.each([
  ["3/12/1941", "CA", "March 12, 1941 or December 3, 1941"],
  ["3/12/41", "US", "1941 or 2041"],
  ["3/12/41", "CA", "1941 or 2041"],
  ["03121941", "CA", "March 12, 1941 or December 3, 1941"],
  ["March 12, ’41", "US", "1941 or 2041"],
  ["3 jui 1950", "CA", "Enter a date"],
  ["12 Mar 41", "US", "1941 or 2041"],
  ["1987-02-29", "US", "February 29, 1987 does not exist"],
  ["April 31, 2001", "CA", "does not exist"],
  ["1900-02-29", "US", "does not exist"],
  ["25/12/1941", "US", "does not exist"],
  ["0941-03-12", "US", "Enter a year"],
  ["March 1941", "US", "Enter a date"],
  ["", "US", "Enter a date"],
])("%j in %s is refused with %j", (text, country, message) => {
  expect(parseCalendarDate(text, { country })).toEqual({
    success: false,
    error: expect.stringContaining(message),
  });
});

test("a leap day is accepted", () => {
  expect(parseCalendarDate("Feb 29, 2000", { country: "US" }).data).toBe("2000-02-29");
});

test("a date is formatted with the month spelled", () => {
  expect(formatCalendarDate("1941-03-12")).toBe("March 12, 1941");
});

test.each([
  [0, 30],
  [23, 30],
])("%i:%i on the phone's clock is the phone's day", (hour, minute) => {
  expect(getLocalDate(new Date(2027, 0, 9, hour, minute).getTime())).toBe("2027-01-09");
});

test("adding days crosses a year", () => {
  expect(addCalendarDays("2026-12-30", 3)).toBe("2027-01-02");
});
