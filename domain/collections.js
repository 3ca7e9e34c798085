import { OPEN_CASE_STATUSES } from "./caseStatus.js";

const DETAIL_PAGE_SIZE = 30;

/**
 * How each synced Firestore collection reaches the phone.
 *
 * - `isNested`: a subcollection, read through a collection-group query.
 * - `isPersonal`: queries also filter on `userId`.
 * - `openFilter`: the documents that the first sync fetches before all others.
 * - `backfillLimit`: how many further documents the first sync fetches, newest first.
 * - `isCaseDetail`: existing documents are fetched case by case, `pageSize` at a time if set.
 * - `isCaseRecord`: a case has one document in it.
 * - `isOnDemand`: no listener and no prefetch; fetched whenever a screen asks.
 * - `sortField`: orders pages, and fills the `sort_at` column in SQLite.
 */
export const COLLECTIONS = {
  members: { isNested: true, backfillLimit: Infinity },
  cases: {
    openFilter: { field: "status", values: OPEN_CASE_STATUSES },
    backfillLimit: Infinity,
    sortField: "createdAt",
  },
  tasks: {
    isNested: true,
    isCaseDetail: true,
    openFilter: { field: "status", values: ["open", "in_progress"] },
    backfillLimit: 200,
    sortField: "updatedAt",
  },
  tags: {
    isCaseDetail: true,
    openFilter: { field: "isInCare", values: [true] },
    backfillLimit: Infinity,
  },
  notifications: {
    isPersonal: true,
    openFilter: { field: "read", values: [false] },
    backfillLimit: 200,
    sortField: "createdAt",
  },
  pins: {
    isPersonal: true,
    openFilter: { field: "isDeleted", values: [false] },
    backfillLimit: Infinity,
    sortField: "pinnedAt",
  },
  readMarkers: { isPersonal: true, backfillLimit: Infinity },
  preferences: { isPersonal: true, backfillLimit: Infinity },
  vitals: { isNested: true, isCaseDetail: true, isCaseRecord: true },
  demographics: { isNested: true, isCaseDetail: true, isCaseRecord: true },
  service: { isNested: true, isCaseDetail: true, isCaseRecord: true },
  intake: { isNested: true, isCaseDetail: true, isCaseRecord: true },
  family: { isNested: true, isCaseDetail: true, sortField: "createdAt" },
  scanEvents: { isCaseDetail: true, sortField: "at" },
  notes: { isNested: true, isCaseDetail: true, pageSize: DETAIL_PAGE_SIZE, sortField: "createdAt" },
  messages: { isNested: true, isCaseDetail: true, pageSize: DETAIL_PAGE_SIZE, sortField: "sentAt" },
  auditEvents: {
    isNested: true,
    isCaseDetail: true,
    isOnDemand: true,
    pageSize: DETAIL_PAGE_SIZE,
    sortField: "createdAt",
  },
};

export const LIVE_COLLECTIONS = Object.keys(COLLECTIONS).filter(
  (collection) => !COLLECTIONS[collection].isOnDemand,
);

export const PREFETCHED_COLLECTIONS = LIVE_COLLECTIONS.filter(
  (collection) => COLLECTIONS[collection].isCaseDetail,
);

export const CASE_RECORD_COLLECTIONS = LIVE_COLLECTIONS.filter(
  (collection) => COLLECTIONS[collection].isCaseRecord,
);
