import * as realtime from "firebase/firestore";
import * as rest from "firebase/firestore/lite";

import { COLLECTIONS } from "../../domain/collections.js";
import { getOrganisationPath } from "../../domain/paths.js";
import { withTimeout } from "./withTimeout.js";

// Every query that the phone makes. Each needs its index in firestore.indexes.json.
// `source` is `{ firestore, restFirestore, orgId, userId }`.
//
// Only listeners use the realtime client. To it a one-time read is a listener that starts and stops,
// and a first sync's hundreds of them would hold up the stream that carries live changes.

const FETCH_TIMEOUT_MS = 45_000;

const buildQuery = (sdk, firestore, { orgId, userId }, collection, constraints) => {
  const { isNested, isPersonal } = COLLECTIONS[collection];
  return sdk.query(
    isNested ? sdk.collectionGroup(firestore, collection) : sdk.collection(firestore, collection),
    sdk.where("orgId", "==", orgId),
    ...(isPersonal ? [sdk.where("userId", "==", userId)] : []),
    ...constraints,
  );
};

const createQuery = (source, collection, ...constraints) =>
  buildQuery(rest, source.restFirestore, source, collection, constraints);

/** Resolves with the document snapshots of any query here but `createChangesQuery`. */
export const fetchSnapshots = async (restQuery) =>
  (await withTimeout(rest.getDocs(restQuery), FETCH_TIMEOUT_MS)).docs;

/** Where the next page starts. It keeps the timestamp's full precision. */
export const getPagePosition = (snapshot, collection, field) => {
  const { seconds, nanoseconds } = snapshot.get(field);
  const key = COLLECTIONS[collection].isNested ? snapshot.ref.path : snapshot.id;
  return { seconds, nanoseconds, key };
};

const getPageConstraints = (field, position, pageSize) => [
  rest.orderBy(field, "desc"),
  rest.orderBy(rest.documentId(), "desc"),
  ...(position
    ? [rest.startAfter(new rest.Timestamp(position.seconds, position.nanoseconds), position.key)]
    : []),
  rest.limit(pageSize),
];

export const createChangesQuery = (source, collection, sinceMs) =>
  buildQuery(realtime, source.firestore, source, collection, [
    realtime.where("updatedAt", ">", new Date(sinceMs)),
    realtime.orderBy("updatedAt"),
  ]);

/**
 * Of a nested collection it reads only the organisation's own documents. A case's come with its
 * details, so the unfinished tasks that closed cases accumulate are not downloaded.
 */
export const createOpenDocumentsQuery = (source, collection) => {
  const { isNested, openFilter } = COLLECTIONS[collection];
  const isOpen = rest.where(openFilter.field, "in", openFilter.values);
  if (!isNested) return createQuery(source, collection, isOpen);
  return rest.query(
    rest.collection(source.restFirestore, getOrganisationPath(source.orgId), collection),
    rest.where("orgId", "==", source.orgId),
    isOpen,
  );
};

export const createBackfillQuery = (source, collection, position, pageSize) =>
  createQuery(source, collection, ...getPageConstraints("updatedAt", position, pageSize));

export const createCaseDetailsQuery = (source, collection, caseIds) =>
  createQuery(source, collection, rest.where("caseId", "in", caseIds));

/** Asks for one document more than a page, which shows whether an older page exists. */
export const createCaseDetailPageQuery = (source, collection, caseId, position) => {
  const { sortField, pageSize } = COLLECTIONS[collection];
  return createQuery(
    source,
    collection,
    rest.where("caseId", "==", caseId),
    ...getPageConstraints(sortField, position, pageSize + 1),
  );
};
