import { formatTaskDue, getTemplateDueAt, groupTasks } from "./taskSchedule.js";

const TIME_ZONE = "America/Chicago";
const parseLocal = (text) => Date.parse(`${text}-06:00`);
// In UTC this is already January 11.
const NOW = parseLocal("2027-01-10T20:00");

test.each([
  ["Overdue", { dueAt: parseLocal("2027-01-10T19:59") }],
  ["Today", { dueAt: parseLocal("2027-01-10T23:59") }],
  ["Upcoming", { dueAt: parseLocal("2027-01-11T00:00") }],
  ["No date", { dueAt: null }],
  ["Done", { dueAt: parseLocal("2027-01-01T12:00"), status: "done" }],
])("a task is grouped under %s by the organisation's day", (title, fields) => {
  const task = { status: "open", ...fields };

  expect(groupTasks([task], NOW, TIME_ZONE)).toMatchObject([{ title, tasks: [task] }]);
});

test("unfinished tasks are ordered by due time", () => {
  const later = { status: "open", dueAt: parseLocal("2027-01-15T09:00") };
  const earlier = { status: "in_progress", dueAt: parseLocal("2027-01-12T09:00") };

  expect(groupTasks([later, earlier], NOW, TIME_ZONE)[0].tasks).toEqual([earlier, later]);
});

test("the latest completion leads the Done group", () => {
  const earlier = { status: "done", completedAt: NOW - 2 };
  const later = { status: "done", completedAt: NOW - 1 };

  expect(groupTasks([earlier, later], NOW, TIME_ZONE)[0].tasks).toEqual([later, earlier]);
});

test.each([
  ["2027-01-09T09:00", "Yesterday"],
  ["2027-01-10T21:00", "9:00 PM"],
  ["2027-01-10T23:59", "Today"],
  ["2027-01-11T09:00", "Tomorrow"],
  ["2027-01-13T09:00", "Wed, Jan 13"],
  ["2026-12-30T09:00", "Dec 30, 2026"],
])("a task due at %s reads %s", (localTime, expectedText) => {
  expect(formatTaskDue(parseLocal(localTime), NOW, TIME_ZONE)).toBe(expectedText);
});

test("a template's due date counts calendar days across a clock change", () => {
  expect(getTemplateDueAt("2027-03-12", 3, TIME_ZONE)).toBe(Date.parse("2027-03-15T23:59-05:00"));
});

test("a template without a deadline has no due date", () => {
  expect(getTemplateDueAt("2027-03-12", null, TIME_ZONE)).toBeNull();
});
