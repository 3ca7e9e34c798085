import { getCasePath } from "../paths.js";
import { getTaskPath, NEW_TASK_VALUES } from "../task.js";
import { getTemplateDueAt } from "../taskSchedule.js";
import { writeTask } from "./taskWrites.js";

const TEMPLATE_TASK_ID_PREFIX = "template-";

// The phone and the server derive the same id, so a case gets each template's task once.
const getTemplateTaskId = (templateId) => `${TEMPLATE_TASK_ID_PREFIX}${templateId}`;

const updateDueDates = async (store, caseSummary, { timeZone }) => {
  const { id: caseId, dod, taskStatuses = {} } = caseSummary;
  const tasks = await Promise.all(
    Object.keys(taskStatuses)
      .filter((taskId) => taskId.startsWith(TEMPLATE_TASK_ID_PREFIX))
      .map((taskId) => store.get(getTaskPath({ caseId, taskId }))),
  );
  for (const task of tasks.filter((candidate) => candidate?.templateId)) {
    const dueAt = getTemplateDueAt(dod, task.dueDaysAfterDeath, timeZone);
    if (!task.fieldEdits?.dueAt && dueAt !== task.dueAt) await store.update(task.path, { dueAt });
  }
};

const createMissingTasks = async (store, caseSummary, { organisation, time }) => {
  const { id: caseId, orgId, caseType, dod, taskStatuses = {} } = caseSummary;
  const { taskTemplates = [], timeZone } = organisation;
  const templates = taskTemplates.filter(
    ({ id, caseTypeIds }) => caseTypeIds.includes(caseType) && !taskStatuses[getTemplateTaskId(id)],
  );
  const paths = templates.map(({ id }) => getTaskPath({ caseId, taskId: getTemplateTaskId(id) }));
  // A deleted task has left `taskStatuses`, and its tombstone keeps it from returning.
  const tombstones = await Promise.all(paths.map(store.get));

  for (const [index, template] of templates.entries()) {
    if (tombstones[index]) continue;
    await writeTask(store, paths[index], {
      ...NEW_TASK_VALUES,
      orgId,
      caseId,
      title: template.title,
      dueAt: getTemplateDueAt(dod, template.dueDaysAfterDeath, timeZone),
      templateId: template.id,
      templateIndex: taskTemplates.indexOf(template),
      dueDaysAfterDeath: template.dueDaysAfterDeath ?? null,
      createdAt: time,
    });
  }
};

/**
 * Gives the case the tasks of its type that it never had, and counts each unedited due date from
 * the date of death. Call it after the case summary has its new `caseType` or `dod`.
 */
export const syncTemplateTasks = async (store, { caseId }, context) => {
  const caseSummary = await store.get(getCasePath(caseId));
  if (!caseSummary) return;
  await updateDueDates(store, caseSummary, context.organisation);
  await createMissingTasks(store, caseSummary, context);
};
