import { decodeSnapshot } from "../../../domain/firestoreCodec.js";
import { createBufferedStore } from "../../../domain/mutations/bufferedStore.js";
import { getMemberPath } from "../../../domain/paths.js";
import { createTransactionSource } from "../mutations/transactionSource.js";
import { writeDocument } from "../mutations/writeDocument.js";

export const readDocument = async (firestore, path) =>
  decodeSnapshot(await firestore.doc(path).get());

export const readAuthorName = async (firestore, { orgId, authorId }) =>
  (await readDocument(firestore, getMemberPath(orgId, authorId)))?.displayName ?? null;

/**
 * Runs `update(store)` in a transaction and resolves with its result. Each write gets the next
 * `version` and a new `updatedAt`, without which no phone would receive it.
 */
export const runStoreTransaction = (firestore, preloadPaths, update) =>
  firestore.runTransaction(async (transaction) => {
    const source = await createTransactionSource(firestore, transaction, preloadPaths);
    const store = createBufferedStore(source);
    const result = await update(store);
    for (const document of store.getWrites()) {
      const version = (await store.getSourceVersion(document.path)) + 1;
      writeDocument(firestore, transaction, { ...document, version });
    }
    return result;
  });
