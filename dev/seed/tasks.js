import { addCalendarDays } from "../../domain/calendarDate.js";
import { decodeSnapshot } from "../../domain/firestoreCodec.js";
import { END_OF_DAY } from "../../domain/taskSchedule.js";
import { getZonedDate, toInstant } from "../../domain/zonedTime.js";
import { DAY_MS, HOUR_MS } from "./seeder.js";

const TIME_ZONE = "America/Chicago";
const ASSIGNEE_IDS = { "alder-creek": ["priya", "owen", "luis"], riviere: ["marc", "elise"] };

// `due` is the number of days from today, and optionally a time.
const TEMPLATE_TASK_EDITS = {
  "margaret-oneill": {
    "cremation-permit": { assigneeId: "dana", status: "in_progress", due: [-1] },
    authorization: { assigneeId: "dana", status: "done" },
    obituary: { assigneeId: "priya", status: "done" },
  },
  "samuel-adeyemi": { obituary: { assigneeId: "dana", due: [0, "14:00"] } },
  "eleanor-kowalski": { copies: { assigneeId: "dana", due: [5] } },
};

// The columns are hours ago, author, case, title and the remaining fields.
const ADDED_TASKS = [
  [40, "dana", "margaret-oneill", "Order flowers", { assigneeId: "priya", status: "done" }],
  [39, "dana", "margaret-oneill", "Collect photographs", { assigneeId: "dana", status: "done" }],
  [26, "owen", "margaret-oneill", "Confirm organist", { assigneeId: "dana", due: [1] }],
  [3, "luis", null, "Restock the transfer van", { assigneeId: "dana", due: [0, "17:00"] }],
  [
    30,
    "dana",
    "walter-greene",
    "Request flag and honors",
    { assigneeId: "dana", status: "in_progress", due: [3] },
  ],
  [20, "dana", null, "Service the cooler compressor", { assigneeId: "luis", due: [6] }],
  [50, "dana", null, "Reorder register books", { assigneeId: "owen" }],
  [
    5,
    "dana",
    "maria-guadalupe-de-la-cruz-ng",
    "Ask the consulate which documents are needed to send certified copies to her sister in Oaxaca",
    { assigneeId: "owen", due: [2, "10:30"] },
  ],
];

const toChangedFields = ({ due, ...fields }, now) => {
  if (!due) return fields;
  const [dayCount, time = END_OF_DAY] = due;
  const date = addCalendarDays(getZonedDate(now, TIME_ZONE), dayCount);
  return { ...fields, dueAt: toInstant(date, time, TIME_ZONE) };
};

// The team is up to date: whatever was due has been done by whoever had it.
const getDefaultEdit = (task, seedCase, now) => {
  const assigneeIds = ASSIGNEE_IDS[seedCase.orgId];
  const assigneeId = assigneeIds[task.templateIndex % assigneeIds.length];
  if (seedCase.status === "closed" || (task.dueAt && task.dueAt < now)) {
    return { assigneeId, status: "done" };
  }
  return task.dueAt && task.dueAt < now + 2 * DAY_MS ? { assigneeId } : null;
};

const seedTemplateTasks = async ({ firestore, apply, now }, seedCase) => {
  const { id: caseId, orgId, openedAt } = seedCase;
  const tasks = (await firestore.collection(`cases/${caseId}/tasks`).get()).docs.map(
    decodeSnapshot,
  );
  const changesByAssigneeId = new Map();
  for (const task of tasks) {
    const edit =
      TEMPLATE_TASK_EDITS[caseId]?.[task.templateId] ?? getDefaultEdit(task, seedCase, now);
    if (!edit) continue;
    const change = {
      mutationType: "updateTask",
      orgId,
      caseId,
      documentId: task.id,
      baseVersion: task.version,
      changedFields: toChangedFields(edit, now),
      createdAt: Math.max(openedAt, Math.min(task.dueAt - 9 * HOUR_MS, now - 2 * HOUR_MS)),
    };
    changesByAssigneeId.set(edit.assigneeId, [
      ...(changesByAssigneeId.get(edit.assigneeId) ?? []),
      change,
    ]);
  }
  // Each assignee takes their own tasks, which notifies nobody.
  for (const [assigneeId, changes] of changesByAssigneeId) {
    await apply(assigneeId, Math.max(...changes.map(({ createdAt }) => createdAt)), ...changes);
  }
};

export const seedTasks = async (seeder, cases) => {
  const { apply, now } = seeder;
  await Promise.all(cases.map((seedCase) => seedTemplateTasks(seeder, seedCase)));
  for (const [index, [hourCount, authorId, caseId, title, fields]] of ADDED_TASKS.entries()) {
    await apply(authorId, now - hourCount * HOUR_MS, {
      mutationType: "createTask",
      orgId: "alder-creek",
      caseId,
      documentId: `task-${index + 1}`,
      changedFields: toChangedFields({ title, ...fields }, now),
    });
  }
  await apply("marc", now - 6 * HOUR_MS, {
    mutationType: "createTask",
    orgId: "riviere",
    documentId: "price-list",
    changedFields: { title: "Review the new price list", assigneeId: "dana" },
  });
};
