import { COLLECTIONS } from "../../../domain/collections.js";
import { decodeSnapshot } from "../../../domain/firestoreCodec.js";

// The query runs outside the transaction, so that only its matches are locked and not an index
// range. The case or counter that the caller has read keeps new matches from appearing.
const readMatches = async (firestore, transaction, collection, filters) => {
  let query = COLLECTIONS[collection].isNested
    ? firestore.collectionGroup(collection)
    : firestore.collection(collection);
  for (const [field, value] of Object.entries(filters)) {
    query = query.where(field, Array.isArray(value) ? "in" : "==", value);
  }
  const { docs } = await query.select().get();
  if (docs.length === 0) return [];
  const matches = await transaction.getAll(...docs.map(({ ref }) => ref));
  return matches.map(decodeSnapshot).filter(Boolean);
};

/** A source for `createBufferedStore`. `preloadPaths` are read in a single request. */
export const createTransactionSource = async (firestore, transaction, preloadPaths) => {
  const references = [...new Set(preloadPaths)].map((path) => firestore.doc(path));
  const snapshots = await transaction.getAll(...references);
  const snapshotByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot]));
  const matchesByQuery = new Map();

  return {
    get: async (path) =>
      decodeSnapshot(snapshotByPath.get(path) ?? (await transaction.get(firestore.doc(path)))),

    find: (collection, filters) => {
      const key = JSON.stringify([collection, filters]);
      if (!matchesByQuery.has(key)) {
        matchesByQuery.set(key, readMatches(firestore, transaction, collection, filters));
      }
      return matchesByQuery.get(key);
    },
  };
};
