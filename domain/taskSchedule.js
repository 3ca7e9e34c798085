import { addCalendarDays, isCalendarDate } from "./calendarDate.js";
import { formatRelativeDay } from "./relativeDay.js";
import { formatZonedTime, getZonedDate, getZonedTime, toInstant } from "./zonedTime.js";

/** The time of a due date that was given without one. */
export const END_OF_DAY = "23:59";

export const hasDueTime = (dueAt, timeZone) => getZonedTime(dueAt, timeZone) !== END_OF_DAY;

/** Null without a date of death, or for a template that has no deadline. */
export const getTemplateDueAt = (dod, dueDaysAfterDeath, timeZone) =>
  isCalendarDate(dod) && Number.isInteger(dueDaysAfterDeath)
    ? toInstant(addCalendarDays(dod, dueDaysAfterDeath), END_OF_DAY, timeZone)
    : null;

export const isTaskOverdue = ({ status, dueAt }, now) =>
  status !== "done" && Boolean(dueAt) && dueAt < now;

/** Returns "2:00 PM" for a time today, and otherwise the day: "Today", "Wed, Jan 13". */
export const formatTaskDue = (dueAt, now, timeZone) =>
  getZonedDate(dueAt, timeZone) === getZonedDate(now, timeZone) && hasDueTime(dueAt, timeZone)
    ? formatZonedTime(dueAt, timeZone)
    : formatRelativeDay(dueAt, now, timeZone);

const TASK_GROUPS = [
  { id: "overdue", title: "Overdue" },
  { id: "today", title: "Today" },
  { id: "upcoming", title: "Upcoming" },
  { id: "undated", title: "No date" },
  { id: "done", title: "Done" },
];

const getGroupId = (task, now, tomorrowStartsAt) => {
  if (task.status === "done") return "done";
  if (!task.dueAt) return "undated";
  if (isTaskOverdue(task, now)) return "overdue";
  return task.dueAt < tomorrowStartsAt ? "today" : "upcoming";
};

const getSortKey = (task) => (task.status === "done" ? -task.completedAt : task.dueAt) || 0;

const compareTasks = (first, second) =>
  getSortKey(first) - getSortKey(second) ||
  first.createdAt - second.createdAt ||
  first.templateIndex - second.templateIndex ||
  (first.path < second.path ? -1 : 1);

/** Returns the groups that have tasks: earliest due first, and latest completed first in Done. */
export const groupTasks = (tasks, now, timeZone) => {
  const tomorrow = addCalendarDays(getZonedDate(now, timeZone), 1);
  const tomorrowStartsAt = toInstant(tomorrow, "00:00", timeZone);
  return TASK_GROUPS.map((group) => ({
    ...group,
    tasks: tasks
      .filter((task) => getGroupId(task, now, tomorrowStartsAt) === group.id)
      .sort(compareTasks),
  })).filter((group) => group.tasks.length > 0);
};
