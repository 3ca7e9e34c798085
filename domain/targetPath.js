// A notification's `targetPath` names a case tab, or a general task.

/** `tab` is overview, vitals, demographics, service, family, notes, tasks or tracking. */
export const getCaseTargetPath = (caseId, tab) => `cases/${caseId}/${tab}`;

export const getTaskTargetPath = (taskId) => `tasks/${taskId}`;
