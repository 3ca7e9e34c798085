import { randomUUID } from "node:crypto";

import { MUTATION_SCHEMA_VERSION } from "../domain/mutations/envelope.js";

/** Wraps `change` (`mutationType`, `orgId`, `caseId`, `changedFields`, ...) as the phone would. */
export const createMutation = (authorId, change) => ({
  id: randomUUID(),
  schemaVersion: MUTATION_SCHEMA_VERSION,
  authorId,
  caseId: null,
  documentId: change.caseId,
  baseValues: {},
  dependsOn: [],
  createdAt: Date.now(),
  ...change,
});
