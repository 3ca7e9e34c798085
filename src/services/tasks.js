import { OPEN_CASE_STATUSES } from "../../domain/caseStatus.js";
import { queryDocuments } from "../storage/documents.js";
import { enqueueChange } from "./changes.js";
import { addCaseNames } from "./relatedNames.js";

// General tasks and those of open cases. Starting from the open cases keeps the cost independent
// of how many are closed. A null `assigneeId` matches every task.
const WORKABLE_TASKS = `
  SELECT data FROM (
    SELECT documents.* FROM case_index
    CROSS JOIN documents INDEXED BY documents_by_case ON case_id = case_index.id
    WHERE case_index.org_id = ? AND status IN (SELECT value FROM json_each(?))
    UNION ALL
    SELECT * FROM documents INDEXED BY documents_by_case WHERE case_id IS NULL AND org_id = ?
  )
  WHERE collection = 'tasks' AND NOT is_deleted
    AND (? IS NULL OR json_extract(data, '$.assigneeId') = ?)`;

const getFilterParams = ({ orgId, assigneeId = null }) => [
  orgId,
  JSON.stringify(OPEN_CASE_STATUSES),
  orgId,
  assigneeId,
  assigneeId,
];

/** `filter` is `{ orgId, assigneeId? }`. */
const listUnfinishedTasks = ({ database }, filter) =>
  queryDocuments(database, `${WORKABLE_TASKS} AND is_open`, getFilterParams(filter));

/** `{ status, dueAt }` of each unfinished task, which is enough to count the overdue ones. */
export const listTaskDeadlines = ({ database }, filter) =>
  database.all(
    `SELECT json_extract(data, '$.status') AS status, json_extract(data, '$.dueAt') AS dueAt
     FROM (${WORKABLE_TASKS} AND is_open)`,
    getFilterParams(filter),
  );

const listDoneTasks = ({ database }, filter, limit) =>
  queryDocuments(
    database,
    `${WORKABLE_TASKS} AND NOT is_open ORDER BY json_extract(data, '$.completedAt') DESC LIMIT ?`,
    [...getFilterParams(filter), limit],
  );

/** Every unfinished task and the `doneLimit` most recently completed, each with its `caseName`. */
export const readTaskList = async (session, filter, doneLimit) => {
  // Queued together, so that no write falls between them and lists a task twice.
  const [unfinishedTasks, doneTasks] = await Promise.all([
    listUnfinishedTasks(session, filter),
    listDoneTasks(session, filter, doneLimit + 1),
  ]);
  const tasks = [...unfinishedTasks, ...doneTasks.slice(0, doneLimit)];
  return {
    tasks: await addCaseNames(session.database, tasks),
    hasMoreDone: doneTasks.length > doneLimit,
  };
};

export const createTask = (session, { orgId, caseId, ...changedFields }) =>
  enqueueChange(session, "createTask", { orgId, caseId, id: session.createId() }, changedFields);

export const updateTask = (session, task, { changedFields, baseValues }) =>
  enqueueChange(session, "updateTask", task, changedFields, baseValues);

export const setTaskStatus = (session, task, status) =>
  updateTask(session, task, { changedFields: { status }, baseValues: { status: task.status } });

export const deleteTask = (session, task) => enqueueChange(session, "deleteTask", task);
