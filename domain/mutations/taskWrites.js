import { getCasePath, parsePath } from "../paths.js";

/** Writes `task`, and keeps its entry in the case summary's `taskStatuses`. */
export const writeTask = async (store, path, task) => {
  store.set(path, task);
  const caseSummary = task.caseId && (await store.get(getCasePath(task.caseId)));
  if (!caseSummary) return;
  const { id } = parsePath(path);
  const taskStatuses = { ...caseSummary.taskStatuses, [id]: task.status };
  if (task.isDeleted) delete taskStatuses[id];
  await store.update(caseSummary.path, { taskStatuses });
};
