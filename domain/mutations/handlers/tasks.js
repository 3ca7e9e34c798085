import { createExcerpt } from "../../excerpt.js";
import { getCaseTargetPath, getTaskTargetPath } from "../../targetPath.js";
import { getTaskPath, isTaskDone, NEW_TASK_VALUES, taskRecord } from "../../task.js";
import { createRejection, parseNoFields } from "../errors.js";
import { readMembers } from "../members.js";
import { notifyMembers } from "../notifications.js";
import { mergeRecordEdit, parseNewRecord, validateRecordEdit } from "../recordEdits.js";
import { writeTask } from "../taskWrites.js";

const getPath = ({ orgId, caseId, documentId }) =>
  getTaskPath({ orgId, caseId, taskId: documentId });

const createMissingTaskRejection = () =>
  createRejection("not-found", "This task has been deleted.");

const addAssigneeToContext = async (store, { orgId, changedFields }, context) => ({
  ...context,
  members: await readMembers(store, orgId, [changedFields.assigneeId]),
});

// The first person to complete a task keeps the credit when a second does the same.
const stampCompletion = (task, { author, time }) => {
  if (!isTaskDone(task)) return { ...task, completedAt: null, completedBy: null };
  return task.completedAt ? task : { ...task, completedAt: time, completedBy: author.id };
};

const notifyNewAssignee = async (store, mutation, context) => {
  const { caseId, documentId } = mutation;
  const { assigneeId, title } = await store.get(getPath(mutation));
  if (assigneeId === context.previousDocument?.assigneeId) return;
  await notifyMembers(store, mutation, context, [assigneeId], {
    kind: "task",
    targetPath: caseId ? getCaseTargetPath(caseId, "tasks") : getTaskTargetPath(documentId),
    excerpt: createExcerpt(title),
  });
};

const createTask = {
  title: "New task",
  record: taskRecord,
  isCreation: true,
  isCaseOptional: true,
  getPath,
  validate: async (store, mutation, context) =>
    parseNewRecord(
      taskRecord,
      { ...NEW_TASK_VALUES, ...mutation.changedFields },
      await addAssigneeToContext(store, mutation, context),
    ),
  apply: async (store, mutation, context) => {
    const { orgId, caseId, authorId, changedFields } = mutation;
    if (await store.get(getPath(mutation))) return;
    const task = {
      ...NEW_TASK_VALUES,
      ...changedFields,
      orgId,
      caseId,
      createdBy: authorId,
      createdAt: context.time,
    };
    await writeTask(store, getPath(mutation), stampCompletion(task, context));
  },
  finalize: notifyNewAssignee,
};

const updateTask = {
  title: "Task",
  record: taskRecord,
  isCaseOptional: true,
  getPath,
  validate: async (store, mutation, context) => {
    const task = await store.get(getPath(mutation));
    if (!task || task.isDeleted) throw createMissingTaskRejection();
    const recordContext = await addAssigneeToContext(store, mutation, context);
    return validateRecordEdit(taskRecord, task, mutation, recordContext);
  },
  apply: async (store, mutation, context) => {
    const task = await store.get(getPath(mutation));
    if (!task) return;
    const editedTask = mergeRecordEdit(task, mutation.changedFields, context);
    await writeTask(store, task.path, stampCompletion(editedTask, context));
  },
  finalize: notifyNewAssignee,
};

const deleteTask = {
  title: "Task deleted",
  isCaseOptional: true,
  getPath,
  validate: async (store, mutation) => {
    if (!(await store.get(getPath(mutation)))) throw createMissingTaskRejection();
    return parseNoFields(mutation.changedFields);
  },
  apply: async (store, mutation) => {
    const task = await store.get(getPath(mutation));
    if (task) await writeTask(store, task.path, { ...task, isDeleted: true });
  },
};

export const taskHandlers = { createTask, updateTask, deleteTask };
