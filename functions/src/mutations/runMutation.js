import { logger } from "firebase-functions";

import { isCaseClosed } from "../../../domain/caseStatus.js";
import { applyMutation } from "../../../domain/mutations/applyMutation.js";
import { createBufferedStore } from "../../../domain/mutations/bufferedStore.js";
import {
  createCaseClosedRejection,
  createRejection,
  MutationError,
} from "../../../domain/mutations/errors.js";
import { getHandler } from "../../../domain/mutations/registry.js";
import { getCasePath } from "../../../domain/paths.js";
import { writeAuditEvent } from "./auditEvent.js";

const assertCaseIsWritable = async (store, handler, mutation) => {
  const casePath = getCasePath(mutation.caseId);
  if (handler.isCreation && handler.getPath(mutation) === casePath) return;
  const caseSummary = await store.get(casePath);
  if (caseSummary?.orgId !== mutation.orgId || caseSummary.isDeleted) {
    throw createRejection("not-found", "This case does not exist in this organisation.");
  }
  if (isCaseClosed(caseSummary) && !handler.allowsClosedCase) throw createCaseClosedRejection();
};

const assertTargetIsWritable = (target, handler, mutation) => {
  if (target && (handler.isCreation || target.orgId !== mutation.orgId)) {
    throw createRejection("already-exists", "Another entry already has this id.");
  }
};

const applyOnServer = async (store, input, context) => {
  const handler = getHandler(input);
  if (input.caseId) await assertCaseIsWritable(store, handler, input);
  const target = await store.get(handler.getPath(input));
  assertTargetIsWritable(target, handler, input);

  const mutation = { ...input, changedFields: await handler.validate(store, input, context) };
  await applyMutation(store, mutation, context);
  await handler.finalize?.(store, mutation, { ...context, previousDocument: target });
  if (mutation.caseId) writeAuditEvent(store, mutation, target, context);
};

const getFailureResult = (error, mutation) => {
  if (error instanceof MutationError) return error.result;
  // A numeric code is a gRPC status: Firestore failed, so the whole transaction must be retried.
  if (typeof error.code === "number") throw error;
  logger.error("Mutation handler failed", { mutationId: mutation.id, stack: error.stack });
  return createRejection("internal", "The server could not save this change.").result;
};

/**
 * Writes to `store` only if the mutation applies. Returns its `result` and the `paths` of the
 * documents that the author's phone should refresh; for a refusal, the target comes first.
 */
export const runMutation = async (store, mutation, context) => {
  const mutationStore = createBufferedStore(store);
  try {
    await applyOnServer(mutationStore, mutation, context);
  } catch (error) {
    const result = getFailureResult(error, mutation);
    const casePaths = mutation.caseId ? [getCasePath(mutation.caseId)] : [];
    return { result, paths: [getHandler(mutation).getPath(mutation), ...casePaths] };
  }

  const documents = mutationStore.getWrites();
  for (const document of documents) {
    const version = (await mutationStore.getSourceVersion(document.path)) + 1;
    store.set(document.path, { ...document, version, updatedAt: context.receivedAt });
  }
  return { result: { status: "applied" }, paths: documents.map(({ path }) => path) };
};
