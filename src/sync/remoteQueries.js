import {
  collection as collectionReference,
  collectionGroup,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from "firebase/firestore";

import { COLLECTIONS } from "../../domain/collections.js";

// Every query that the phone makes. Each needs its index in firestore.indexes.json.
// `source` is `{ firestore, orgId, userId }`.

const createQuery = ({ firestore, orgId, userId }, collection, ...constraints) => {
  const { isNested, isPersonal } = COLLECTIONS[collection];
  return query(
    isNested ? collectionGroup(firestore, collection) : collectionReference(firestore, collection),
    where("orgId", "==", orgId),
    ...(isPersonal ? [where("userId", "==", userId)] : []),
    ...constraints,
  );
};

/** Where the next page starts. It keeps the timestamp's full precision. */
export const getPagePosition = (snapshot, collection, field) => {
  const { seconds, nanoseconds } = snapshot.get(field);
  const key = COLLECTIONS[collection].isNested ? snapshot.ref.path : snapshot.id;
  return { seconds, nanoseconds, key };
};

const getPageConstraints = (field, position, pageSize) => [
  orderBy(field, "desc"),
  orderBy(documentId(), "desc"),
  ...(position
    ? [startAfter(new Timestamp(position.seconds, position.nanoseconds), position.key)]
    : []),
  limit(pageSize),
];

export const createChangesQuery = (source, collection, sinceMs) =>
  createQuery(source, collection, where("updatedAt", ">", new Date(sinceMs)), orderBy("updatedAt"));

export const createOpenDocumentsQuery = (source, collection) => {
  const { field, values } = COLLECTIONS[collection].openFilter;
  return createQuery(source, collection, where(field, "in", values));
};

export const createBackfillQuery = (source, collection, position, pageSize) =>
  createQuery(source, collection, ...getPageConstraints("updatedAt", position, pageSize));

export const createCaseDetailsQuery = (source, collection, caseIds) =>
  createQuery(source, collection, where("caseId", "in", caseIds));

export const createCaseDetailPageQuery = (source, collection, caseId, position) => {
  const { sortField, pageSize } = COLLECTIONS[collection];
  return createQuery(
    source,
    collection,
    where("caseId", "==", caseId),
    ...getPageConstraints(sortField, position, pageSize),
  );
};
