import { formatTimeOfDay, parseTimeOfDay } from "./timeOfDay.js";

test.each([
  ["9:30 pm", "21:30"],
  ["930p", "21:30"],
  ["9 P.M.", "21:00"],
  ["2130", "21:30"],
  ["21h30", "21:30"],
  ["09:30", "09:30"],
  ["1030", "10:30"],
  ["12:05 am", "00:05"],
  ["12 pm", "12:00"],
  ["Noon", "12:00"],
  ["12:00 midnight", "00:00"],
  ["21 h 30", "21:30"],
  ["21h", "21:00"],
  ["0930 hrs", "09:30"],
  ["9:30:45 PM", "21:30"],
  ["9;30 pm", "21:30"],
  ["\u200e9:30\u202fPM", "21:30"],
])("%s is %s", (text, expected) => {
  expect(parseTimeOfDay(text)).toEqual({ success: true, data: expected });
});

test.each([
  ["9:30", "9:30"],
  ["930", "9:30"],
  ["930 hours", "9:30"],
  ["10:30", "10:30"],
  ["12", "12:00"],
])("%s is refused with both readings", (text, time) => {
  expect(parseTimeOfDay(text).error).toContain(`${time} AM or ${time} PM`);
});

test.each(["25:00", "9:75 pm", "13 pm", "evening"])("%s is not a time", (text) => {
  expect(parseTimeOfDay(text).error).toContain("Enter a time");
});

test.each([
  ["00:05", "12:05 AM"],
  ["21:30", "9:30 PM"],
])("%s reads %s", (time, expected) => {
  expect(formatTimeOfDay(time)).toBe(expected);
});
