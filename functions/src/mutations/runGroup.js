import { COLLECTIONS } from "../../../domain/collections.js";
import { createBufferedStore } from "../../../domain/mutations/bufferedStore.js";
import { createMutationContext } from "../../../domain/mutations/context.js";
import { getHandler } from "../../../domain/mutations/registry.js";
import { getCasePath, getOrganisationPath, parsePath } from "../../../domain/paths.js";
import { runMutation } from "./runMutation.js";
import {
  areDependenciesApplied,
  getOutcomePath,
  readOutcome,
  writeOutcome,
} from "./storedOutcomes.js";
import { createTransactionSource } from "./transactionSource.js";
import { writeDocument } from "./writeDocument.js";

const listPreloadPaths = (mutation) => [
  ...[mutation.id, ...mutation.dependsOn].map((id) => getOutcomePath(mutation.authorId, id)),
  getOrganisationPath(mutation.orgId),
  getHandler(mutation).getPath(mutation),
  ...(mutation.caseId ? [getCasePath(mutation.caseId)] : []),
];

const runMutationOnce = async (store, { author, receivedAt }, mutation) => {
  const storedOutcome = await readOutcome(store, mutation);
  if (storedOutcome) return storedOutcome;
  if (!(await areDependenciesApplied(store, mutation))) {
    return { result: { status: "held" }, paths: [] };
  }
  const organisation = await store.get(getOrganisationPath(mutation.orgId));
  const context = createMutationContext({ mutation, organisation, author, receivedAt });
  const outcome = await runMutation(store, mutation, context);
  writeOutcome(store, mutation, outcome);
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
    const preloadPaths = mutations.flatMap(listPreloadPaths);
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

    for (const document of store.getWrites()) writeDocument(firestore, transaction, document);
    return {
      results,
      documents: documents.filter((document) => document && isSentToAuthor(document, author)),
    };
  });
};
