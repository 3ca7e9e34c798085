import { getMemberName } from "./memberName.js";
import { getCaseChildPath, getOrganisationPath } from "./paths.js";
import { defineRecord } from "./records/defineRecord.js";
import { createDateTimeField, createSelectField, createTextField } from "./records/fields.js";
import { END_OF_DAY, hasDueTime } from "./taskSchedule.js";

export const TASK_STATUS_OPTIONS = [
  { value: "open", label: "Open" },
  { value: "in_progress", label: "In progress" },
  { value: "done", label: "Done" },
];

export const NEW_TASK_VALUES = { title: null, assigneeId: null, dueAt: null, status: "open" };

/** A general task has no `caseId`. A template task has the same `taskId` in every case. */
export const getTaskPath = ({ orgId, caseId, taskId }) =>
  caseId
    ? getCaseChildPath(caseId, "tasks", taskId)
    : `${getOrganisationPath(orgId)}/tasks/${taskId}`;

export const isTaskDone = (task) => task.status === "done";

export const getTaskProgress = (caseSummary) => {
  const statuses = Object.values(caseSummary.taskStatuses ?? {});
  const doneCount = statuses.filter((status) => status === "done").length;
  return { doneCount, totalCount: statuses.length };
};

const dueAtField = createDateTimeField({
  name: "dueAt",
  label: "Due date",
  timeLabel: "Due time",
  icon: "calendar-clock-outline",
  hint: "Leave blank for any time that day. Times are the funeral home’s.",
  defaultTime: END_OF_DAY,
});

const toDueInput = (dueAt, context) => {
  const input = dueAtField.toInput(dueAt, context);
  return dueAt && hasDueTime(dueAt, context.organisation.timeZone) ? input : { ...input, time: "" };
};

const formatDueAt = (dueAt, context) => {
  const { date, time } = toDueInput(dueAt, context);
  return time ? dueAtField.format(dueAt, context) : date;
};

const titleField = createTextField({
  name: "title",
  label: "Task",
  icon: "check-circle-outline",
  isRequired: true,
  requiredMessage: "Enter what needs to be done",
});

const assigneeField = createSelectField({
  name: "assigneeId",
  label: "Assigned to",
  icon: "account-outline",
  placeholder: "Unassigned",
  options: ({ members }) =>
    members
      .filter(({ isActive }) => isActive)
      .map(({ id, displayName }) => ({ value: id, label: displayName })),
  format: (userId, { members }) => getMemberName(members, userId),
});

const statusField = createSelectField({
  name: "status",
  label: "Status",
  icon: "progress-check",
  isRequired: true,
  options: TASK_STATUS_OPTIONS,
});

const caseField = createTextField({ name: "caseId", label: "Case", icon: "folder-outline" });

const DUE_SECTION = {
  id: "due",
  title: "When",
  fields: [{ ...dueAtField, toInput: toDueInput, format: formatDueAt }],
};

/** Its context also has `members`, the staff directory. */
export const taskRecord = defineRecord({
  sections: [{ id: "task", fields: [titleField, assigneeField, statusField] }, DUE_SECTION],
});

/** The New task form. Its `caseId` addresses the mutation, and is not a changed field. */
export const newTaskFormRecord = defineRecord({
  sections: [{ id: "task", fields: [titleField, caseField, assigneeField] }, DUE_SECTION],
});
