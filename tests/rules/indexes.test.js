import { COLLECTIONS, LIVE_COLLECTIONS } from "../../domain/collections.js";
import { indexes } from "../../firestore.indexes.json";
import * as remoteQueries from "../../src/sync/remoteQueries.js";

// The emulator enforces no indexes. These builders turn each query into the index that it needs.
jest.mock("firebase/firestore", () => ({
  collection: (_firestore, ...segments) => ({
    collectionGroup: segments.at(-1),
    queryScope: "COLLECTION",
  }),
  collectionGroup: (_firestore, name) => ({
    collectionGroup: name,
    queryScope: "COLLECTION_GROUP",
  }),
  // A range filter uses the index field of its `orderBy`.
  where: (fieldPath, operator) =>
    ["==", "in"].includes(operator) ? { fieldPath, order: "ASCENDING" } : null,
  orderBy: (fieldPath, direction) =>
    fieldPath && { fieldPath, order: direction === "desc" ? "DESCENDING" : "ASCENDING" },
  // Every index ends in the document id, in the direction of its last field.
  documentId: () => null,
  limit: () => null,
  query: (source, ...constraints) => ({ ...source, fields: constraints.filter(Boolean) }),
}));

jest.mock("firebase/firestore/lite", () => jest.requireMock("firebase/firestore"));

const SOURCE = { firestore: null, orgId: "org1", userId: "user1" };

const listCollections = (predicate) =>
  Object.keys(COLLECTIONS).filter((name) => predicate(COLLECTIONS[name]));

const COLLECTIONS_BY_QUERY = {
  createChangesQuery: LIVE_COLLECTIONS,
  createBackfillQuery: LIVE_COLLECTIONS,
  createOpenDocumentsQuery: listCollections(({ openFilter }) => openFilter),
  createCaseDetailsQuery: listCollections(({ isCaseDetail }) => isCaseDetail),
  createCaseDetailPageQuery: listCollections(({ pageSize }) => pageSize),
};

test("the table covers every query that the phone makes", () => {
  const queryNames = Object.keys(remoteQueries).filter((name) => name.endsWith("Query"));

  expect(Object.keys(COLLECTIONS_BY_QUERY).sort()).toEqual(queryNames.sort());
});

describe.each(Object.entries(COLLECTIONS_BY_QUERY))("%s", (queryName, collections) => {
  test.each(collections)("has an index for %s", (collection) => {
    expect(indexes).toContainEqual(remoteQueries[queryName](SOURCE, collection));
  });
});
