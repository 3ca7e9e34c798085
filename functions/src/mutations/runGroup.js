import { FieldValue } from "firebase-admin/firestore";

import { COLLECTIONS } from "../../../domain/collections.js";
import { encodeDocument } from "../../../domain/firestoreCodec.js";
import { createBufferedStore } from "../../../domain/mutations/bufferedStore.js";
import { createMutationContext } from "../../../domain/mutations/context.js";
import { getHandler } from "../../../domain/mutations/registry.js";
import { getCasePath, parsePath } from "../../../domain/paths.js";
import { runMutation } from "./runMutation.js";
import { createTransactionSource } from "./transactionSource.js";

// The author's id is part of the key, so that nobody can read or occupy another user's result.
const getResultPath = (author, mutationId) => `mutationResults/${author.id}_${mutationId}`;

const listPreloadPaths = (author, mutation) => [
  ...[mutation.id, ...mutation.dependsOn].map((id) => getResultPath(author, id)),
  getHandler(mutation).getPath(mutation),
  ...(mutation.caseId ? [getCasePath(mutation.caseId)] : []),
];

// Stored as JSON text, because a conflict repeats unvalidated values that Firestore may refuse.
const readOutcome = async (store, author, mutationId) => {
  const stored = await store.get(getResultPath(author, mutationId));
  return stored && JSON.parse(stored.outcome);
};

const areDependenciesApplied = async (store, author, mutation) => {
  const outcomes = await Promise.all(
    mutation.dependsOn.map((id) => readOutcome(store, author, id)),
  );
  return outcomes.every((outcome) => outcome?.result.status === "applied");
};

const runMutationOnce = async (store, { author, organisations, receivedAt }, mutation) => {
  const storedOutcome = await readOutcome(store, author, mutation.id);
  if (storedOutcome) return storedOutcome;
  if (!(await areDependenciesApplied(store, author, mutation))) {
    return { result: { status: "held" }, paths: [] };
  }
  const organisation = organisations.get(mutation.orgId);
  const context = createMutationContext({ mutation, organisation, author, receivedAt });
  const outcome = await runMutation(store, mutation, context);
  store.set(getResultPath(author, mutation.id), { outcome: JSON.stringify(outcome) });
  return outcome;
};

const isSentToAuthor = (document, author) => {
  const definition = COLLECTIONS[parsePath(document.path).collection];
  if (!definition || definition.isOnDemand || definition.isPersonal) return false;
  return author.orgIds.includes(document.orgId);
};

/** Runs `mutations` in order in one transaction. A replayed id returns its stored result. */
export const runGroup = (batch, mutations) => {
  const { firestore, author } = batch;
  return firestore.runTransaction(async (transaction) => {
    const preloadPaths = mutations.flatMap((mutation) => listPreloadPaths(author, mutation));
    const store = createBufferedStore(
      await createTransactionSource(firestore, transaction, preloadPaths),
    );

    const results = [];
    const involvedPaths = new Set();
    for (const mutation of mutations) {
      const { result, paths } = await runMutationOnce(store, batch, mutation);
      results.push({ id: mutation.id, ...result });
      for (const path of paths) involvedPaths.add(path);
    }
    const documents = await Promise.all([...involvedPaths].map(store.get));

    for (const document of store.getWrites()) {
      transaction.set(firestore.doc(document.path), {
        ...encodeDocument(document),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    return {
      results,
      documents: documents.filter((document) => document && isSentToAuthor(document, author)),
    };
  });
};
