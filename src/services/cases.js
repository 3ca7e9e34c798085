const createCaseChange = ({ orgId, id }, mutationType, changedFields) => ({
  mutationType,
  orgId,
  caseId: id,
  documentId: id,
  changedFields,
});

/** Changes the case's `status`, `caseType` or `directorId`. */
export const updateCaseField = ({ queue }, caseSummary, field, value) =>
  queue.enqueue({
    ...createCaseChange(caseSummary, "updateCase", { [field]: value }),
    baseValues: { [field]: caseSummary[field] ?? null },
  });

export const dismissDuplicate = ({ queue }, caseSummary, otherCaseId) =>
  queue.enqueue(createCaseChange(caseSummary, "dismissDuplicate", { otherCaseId }));
