import { COLLECTIONS, LIVE_COLLECTIONS } from "../../domain/collections.js";
import { decodeSnapshot } from "../../domain/firestoreCodec.js";
import { readDocument } from "../storage/documents.js";
import { getFeedMarkerKey, readMarker, SYNC_MARKERS, writeMarker } from "../storage/syncMarkers.js";
import { commitInScope, listen } from "./listen.js";
import {
  createBackfillQuery,
  createChangesQuery,
  createOpenDocumentsQuery,
  fetchSnapshots,
  getPagePosition,
} from "./remoteQueries.js";
import { storeDocuments } from "./serverDocuments.js";

// A feed keeps one collection of one organisation current. Its marker is
// `{ cursor, backfillCount, backfillPosition, isBackfilled }`; `cursor` is an `updatedAt`.
// `context` is `{ scope, database, firestore, restFirestore, orgId, userId, events, feedStates }`.

// Server timestamps are not in commit order, so a listener starts this much before its cursor.
const CURSOR_OVERLAP_MS = 30_000;
const BACKFILL_PAGE_SIZE = 250;

/** True while the listeners on all `collections` are connected and have delivered everything. */
export const areFeedsLive = (feedStates, orgId, collections = LIVE_COLLECTIONS) =>
  collections.every((collection) => feedStates.getSnapshot()[getFeedMarkerKey(orgId, collection)]);

const readFeedMarker = ({ database, orgId }, collection) =>
  readMarker(database, getFeedMarkerKey(orgId, collection));

const commitFeedDocuments = (context, collection, snapshots, markerFields) =>
  commitInScope(context, async (transaction) => {
    const { orgId } = context;
    const key = getFeedMarkerKey(orgId, collection);
    await storeDocuments(transaction, snapshots.map(decodeSnapshot));
    const value = { ...(await readMarker(transaction, key)), ...markerFields };
    await writeMarker(transaction, { key, orgId, value });
    if ("isBackfilled" in markerFields) transaction.recordChange({ collection: SYNC_MARKERS });
  });

const getUpdatedAt = (snapshot) => Math.floor(snapshot.get("updatedAt").toMillis());

/** True when the phone holds the document of `snapshot`, or its listener is about to deliver it. */
export const isCoveredByFeed = async (context, collection, snapshot) => {
  const marker = await readFeedMarker(context, collection);
  if (!marker) return false;
  if (getUpdatedAt(snapshot) > marker.cursor - CURSOR_OVERLAP_MS) return true;
  return (await readDocument(context.database, snapshot.ref.path)) !== null;
};

/** The first sync: fixes the cursor, then fetches the open documents. */
export const initializeFeed = async (context, collection) => {
  if (await readFeedMarker(context, collection)) return;
  const { openFilter, backfillLimit = 0 } = COLLECTIONS[collection];
  const [latest] = await fetchSnapshots(createBackfillQuery(context, collection, null, 1));
  const openSnapshots =
    latest && openFilter ? await fetchSnapshots(createOpenDocumentsQuery(context, collection)) : [];
  await commitFeedDocuments(context, collection, openSnapshots, {
    cursor: latest ? getUpdatedAt(latest) : 0,
    backfillCount: 0,
    backfillPosition: null,
    isBackfilled: !latest || backfillLimit === 0,
  });
};

/** Fetches older documents page by page, and resumes from the last page stored. */
export const backfillFeed = async (context, collection) => {
  const { backfillLimit } = COLLECTIONS[collection];
  let marker = await readFeedMarker(context, collection);
  while (!context.scope.isStopped() && !marker.isBackfilled) {
    const pageSize = Math.min(BACKFILL_PAGE_SIZE, backfillLimit - marker.backfillCount);
    const docs = await fetchSnapshots(
      createBackfillQuery(context, collection, marker.backfillPosition, pageSize),
    );
    const backfillCount = marker.backfillCount + docs.length;
    const isBackfilled = docs.length < pageSize || backfillCount >= backfillLimit;
    marker = {
      backfillCount,
      backfillPosition: isBackfilled ? null : getPagePosition(docs.at(-1), collection, "updatedAt"),
      isBackfilled,
    };
    await commitFeedDocuments(context, collection, docs, marker);
  }
};

const listChangedSnapshots = (snapshot) =>
  snapshot
    .docChanges()
    .filter(({ type }) => type !== "removed")
    .map((change) => change.doc);

/** Listens for changes after the cursor until the scope stops or the listener fails. */
export const followFeed = async (context, collection, onLive) => {
  const { scope, orgId, feedStates } = context;
  const setLive = (isLive) => feedStates.update({ [getFeedMarkerKey(orgId, collection)]: isLive });
  let { cursor } = await readFeedMarker(context, collection);
  let wasLive = false;

  const storeSnapshot = async (snapshot) => {
    const snapshots = wasLive ? listChangedSnapshots(snapshot) : snapshot.docs;
    if (snapshots.length === 0) return;
    cursor = Math.max(cursor, getUpdatedAt(snapshot.docs.at(-1)));
    await commitFeedDocuments(context, collection, snapshots, { cursor });
  };

  // A snapshot from the client's memory may be incomplete, or hold what a restore has removed. It
  // is skipped, and the next live one is stored whole.
  const handleSnapshot = async (snapshot) => {
    const isLive = !snapshot.metadata.fromCache;
    if (isLive) await storeSnapshot(snapshot);
    wasLive = isLive;
    setLive(isLive);
    if (isLive) onLive();
  };

  try {
    const sinceMs = Math.max(0, cursor - CURSOR_OVERLAP_MS);
    await listen(scope, createChangesQuery(context, collection, sinceMs), handleSnapshot);
  } finally {
    setLive(false);
  }
};
