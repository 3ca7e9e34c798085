import { dequal } from "dequal";

import { applyMutation } from "../../domain/mutations/applyMutation.js";
import { createBufferedStore } from "../../domain/mutations/bufferedStore.js";
import { createMutationContext } from "../../domain/mutations/context.js";
import { resolveFieldConflicts } from "../../domain/mutations/fieldConflicts.js";
import { getHandler } from "../../domain/mutations/registry.js";
import { getCasePath, getOrganisationPath, getUserPath } from "../../domain/paths.js";
import { readEntries, readPendingEntries, writeEntries } from "../storage/documentRows.js";
import { queryDocuments } from "../storage/documents.js";
import { readQueue } from "../storage/queueRows.js";

/** A source for `createBufferedStore` over one column of `documents`. */
const createCacheSource = (transaction, column) => {
  const select = (condition, params) =>
    queryDocuments(
      transaction,
      `SELECT ${column} AS data FROM documents WHERE ${condition} AND ${column} IS NOT NULL`,
      params,
    );
  return {
    get: async (path) => (await select("path = ?", [path]))[0] ?? null,
    // The phone searches within a case only; nothing else is indexed.
    find: (collection, { caseId }) =>
      select("case_id = ? AND collection = ?", [caseId, collection]),
  };
};

const applyToStore = async (store, mutation, syncState) => {
  const organisation = await store.get(getOrganisationPath(mutation.orgId));
  // After a sign-out or a removal, nothing of the organisation may return to the cache.
  if (!organisation) return;
  const author = await store.get(getUserPath(mutation.authorId));
  const mutationStore = createBufferedStore(store);
  const context = createMutationContext({ mutation, organisation, author });
  await applyMutation(mutationStore, mutation, context);

  const handler = getHandler(mutation);
  // The case's row shows the sync state of its records, also when no summary field changes.
  if (handler.isCaseRecord) await mutationStore.update(getCasePath(mutation.caseId), {});

  const targetPath = handler.getPath(mutation);
  for (const document of mutationStore.getWrites()) {
    const isFailed = document.path === targetPath && syncState === "failed";
    store.set(document.path, {
      ...document,
      updatedAt: context.time,
      syncState: isFailed ? "failed" : (document.syncState ?? "waiting"),
    });
  }
};

/** A refused creation stays visible. A refused edit, or field, gives way to the server's value. */
const applyEntry = async (store, { mutation, state, result }) => {
  if (state === "waiting") {
    await applyToStore(store, mutation, "waiting");
  } else if (getHandler(mutation).isCreation) {
    await applyToStore(store, mutation, "failed");
  } else if (result.conflicts) {
    const remainingChange = resolveFieldConflicts(mutation, result.conflicts, []);
    if (Object.keys(remainingChange.changedFields).length === 0) return;
    await applyToStore(store, { ...mutation, ...remainingChange }, "waiting");
  }
};

const writePendingDocuments = async (transaction, documents, clearedPaths) => {
  const pendingByPath = new Map([
    ...clearedPaths.map((path) => [path, null]),
    ...documents.map((document) => [document.path, document]),
  ]);
  const previousEntries = await readEntries(transaction, [...pendingByPath.keys()]);
  const changedEntries = [...pendingByPath]
    .filter(([path, pending]) => !dequal(pending, previousEntries.get(path)?.pending))
    .map(([path, pending]) => ({
      path,
      server: previousEntries.get(path)?.server ?? null,
      pending,
    }));
  await writeEntries(transaction, changedEntries, previousEntries);
};

/** Applies newly queued mutations on top of the materialised documents. */
export const materializeMutations = async (transaction, mutations) => {
  const store = createBufferedStore(createCacheSource(transaction, "data"));
  for (const mutation of mutations) await applyToStore(store, mutation, "waiting");
  await writePendingDocuments(transaction, store.getWrites(), []);
};

/** Replays the whole queue over the server's documents. Call it when either has changed. */
export const rematerialize = async (transaction) => {
  const queueEntries = await readQueue(transaction);
  const pendingEntries = await readPendingEntries(transaction);
  if (queueEntries.length === 0 && pendingEntries.size === 0) return;

  const store = createBufferedStore(createCacheSource(transaction, "server_data"));
  for (const entry of queueEntries) await applyEntry(store, entry);
  await writePendingDocuments(transaction, store.getWrites(), [...pendingEntries.keys()]);
};
