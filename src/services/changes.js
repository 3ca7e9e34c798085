/**
 * The change, for `queue.enqueue`, to the document `target`. It needs only `{ orgId, caseId, id }`;
 * a general task has no `caseId`.
 */
export const createChange = (mutationType, target, changedFields = {}, baseValues = {}) => ({
  mutationType,
  orgId: target.orgId,
  caseId: target.caseId ?? null,
  documentId: target.id,
  changedFields,
  baseValues,
});

/** Takes the arguments of `createChange`, and resolves once the change is on disk. */
export const enqueueChange = ({ queue }, ...change) => queue.enqueue(createChange(...change));

/** The `target` of a change to a case's own document, or to a user's pin or read marker for it. */
export const getCaseTarget = (orgId, caseId) => ({ orgId, caseId, id: caseId });
