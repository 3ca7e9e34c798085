import { dequal } from "dequal";

import { OPEN_CASE_STATUSES } from "../../domain/caseStatus.js";
import { COLLECTIONS, PREFETCHED_COLLECTIONS } from "../../domain/collections.js";
import { decodeSnapshot } from "../../domain/firestoreCodec.js";
import {
  getCaseDetailMarkerKey,
  readDetailState,
  readMarker,
  SYNC_MARKERS,
  writeMarkers,
} from "../storage/syncMarkers.js";
import { isCoveredByFeed } from "./feeds.js";
import { commitInScope } from "./listen.js";
import {
  createCaseDetailPageQuery,
  createCaseDetailsQuery,
  fetchSnapshots,
  getPagePosition,
} from "./remoteQueries.js";
import { storeDocuments } from "./serverDocuments.js";

// A case's existing details are fetched once per collection; the feeds then keep them current.
// The marker is `{ nextPosition }`, null after the last page. `context` is as in feeds.js.

const PREFETCH_CASE_COUNT = 10;
const PREFETCHED = "prefetched";

const fetchPage = async (context, collection, caseId, position) => {
  const { pageSize, sortField } = COLLECTIONS[collection];
  const snapshots = await fetchSnapshots(
    createCaseDetailPageQuery(context, collection, caseId, position),
  );
  const docs = snapshots.slice(0, pageSize);
  const olderSnapshot = snapshots[pageSize];
  const nextPosition = olderSnapshot ? getPagePosition(docs.at(-1), collection, sortField) : null;
  // The feed can deliver more than a page. `nextPosition` must lead to a document the phone lacks.
  if (olderSnapshot && (await isCoveredByFeed(context, collection, olderSnapshot))) {
    const olderPage = await fetchPage(context, collection, caseId, nextPosition);
    return { ...olderPage, docs: [...docs, ...olderPage.docs] };
  }
  return { docs, collection, caseIds: [caseId], nextPosition };
};

const fetchAll = async (context, collection, caseIds) => {
  const docs = await fetchSnapshots(createCaseDetailsQuery(context, collection, caseIds));
  return { docs, collection, caseIds, nextPosition: null };
};

const startFirstFetches = (context, collection, caseIds) =>
  COLLECTIONS[collection].pageSize
    ? caseIds.map((caseId) => fetchPage(context, collection, caseId, null))
    : [fetchAll(context, collection, caseIds)];

const storeResponses = async (transaction, orgId, responses) => {
  const documents = responses.flatMap(({ docs }) => docs.map(decodeSnapshot));
  await storeDocuments(transaction, documents);
  const markers = responses.flatMap(({ collection, caseIds, nextPosition }) =>
    caseIds.map((caseId) => ({
      key: getCaseDetailMarkerKey(caseId, collection),
      orgId,
      value: { nextPosition },
    })),
  );
  await writeMarkers(transaction, markers);
  for (const caseId of new Set(responses.flatMap(({ caseIds }) => caseIds))) {
    transaction.recordChange({ collection: SYNC_MARKERS, caseId });
  }
};

const commitResponses = (context, responses) =>
  commitInScope(context, (transaction) => storeResponses(transaction, context.orgId, responses));

export const loadCaseDetails = async (context, caseId, collection) => {
  const { isLoaded } = await readDetailState(context.database, caseId, collection);
  if (isLoaded && !COLLECTIONS[collection].isOnDemand) return;
  await commitResponses(
    context,
    await Promise.all(startFirstFetches(context, collection, [caseId])),
  );
};

export const loadNextDetailPage = async (context, caseId, collection) => {
  const key = getCaseDetailMarkerKey(caseId, collection);
  const marker = await readMarker(context.database, key);
  if (!marker?.nextPosition) return;
  const page = await fetchPage(context, collection, caseId, marker.nextPosition);
  await commitInScope(context, async (transaction) => {
    // If the first page was fetched again meanwhile, this page no longer follows it.
    if (!dequal(marker, await readMarker(transaction, key))) return;
    await storeResponses(transaction, context.orgId, [page]);
  });
};

const listCaseIdsToPrefetch = async ({ database, orgId }) => {
  const rows = await database.all(
    `SELECT id FROM (
       SELECT case_id AS id FROM documents
       WHERE org_id = ? AND collection = 'pins' AND NOT is_deleted
       UNION ALL
       SELECT id FROM case_index WHERE org_id = ? AND status IN (SELECT value FROM json_each(?))
     )
     WHERE NOT EXISTS (SELECT 1 FROM sync_markers WHERE key = printf(?, id)) LIMIT ?`,
    [
      orgId,
      orgId,
      JSON.stringify(OPEN_CASE_STATUSES),
      getCaseDetailMarkerKey("%s", PREFETCHED),
      PREFETCH_CASE_COUNT,
    ],
  );
  return [...new Set(rows.map(({ id }) => id))];
};

/** Fetches the details of pinned and open cases, so that they can be read without a signal. */
export const prefetchCaseDetails = async (context) => {
  let caseIds = await listCaseIdsToPrefetch(context);
  while (caseIds.length > 0 && !context.scope.isStopped()) {
    const responses = await Promise.all(
      PREFETCHED_COLLECTIONS.flatMap((collection) =>
        startFirstFetches(context, collection, caseIds),
      ),
    );
    const completion = { docs: [], collection: PREFETCHED, caseIds, nextPosition: null };
    await commitResponses(context, [...responses, completion]);
    caseIds = await listCaseIdsToPrefetch(context);
  }
};
