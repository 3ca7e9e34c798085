import { getHandler } from "../../../domain/mutations/registry.js";
import { getCaseChildPath } from "../../../domain/paths.js";

const listChanges = (record, changedFields, previousDocument) =>
  (record?.fields ?? [])
    .filter(({ name }) => name in changedFields)
    .map(({ name, isSensitive, isOmittedFromAudit }) =>
      isSensitive || isOmittedFromAudit
        ? { field: name }
        : { field: name, from: previousDocument?.[name] ?? null, to: changedFields[name] },
    );

/** Records who changed what. A sensitive field is named without its values. */
export const writeAuditEvent = (store, mutation, previousDocument, context) => {
  const { id, authorId, orgId, caseId, mutationType, documentId, changedFields } = mutation;
  store.set(getCaseChildPath(caseId, "auditEvents", `${authorId}_${id}`), {
    orgId,
    caseId,
    authorId,
    mutationType,
    documentId,
    changes: listChanges(getHandler(mutation).record, changedFields, previousDocument),
    createdAt: context.time,
    receivedAt: context.receivedAt,
  });
};
