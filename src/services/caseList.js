import { getFilteredStatuses } from "../../domain/caseListView.js";
import { readValue, writeValue } from "../storage/keyValues.js";
import { getFeedMarkerKey, readMarker } from "../storage/syncMarkers.js";
import { getPlaceholders, queryCaseRows, readCaseRows } from "./caseRows.js";
import { listPinnedCaseIds } from "./pins.js";

export const CASE_PAGE_SIZE = 24;

const VIEW_KEY = "caseListView";

// Each order matches an index that starts with (org_id, status), so SQLite stops after `limit`
// rows of each status, however many cases there are.
const ORDER_BY_SORT = {
  dod: "sort_date DESC, id DESC",
  updated: "updated_at DESC, id DESC",
  name: "last_name, first_name, id",
};

export const readCaseListView = (deviceDatabase) => readValue(deviceDatabase, VIEW_KEY);

export const saveCaseListView = (deviceDatabase, view) =>
  writeValue(deviceDatabase, VIEW_KEY, view);

const listFilteredCases = (session, { orgId, view, excludedIds, limit }) => {
  const { sort, statusFilter, caseTypeFilter } = view;
  const statuses = getFilteredStatuses(statusFilter);
  const caseTypeCondition =
    caseTypeFilter.length > 0 ? `AND case_type IN (${getPlaceholders(caseTypeFilter)})` : "";
  return queryCaseRows(
    session,
    `SELECT id FROM case_index
     WHERE org_id = ? AND status IN (${getPlaceholders(statuses)}) ${caseTypeCondition}
       AND id NOT IN (SELECT value FROM json_each(?))
     ORDER BY ${ORDER_BY_SORT[sort]} LIMIT ?`,
    [orgId, ...statuses, ...caseTypeFilter, JSON.stringify(excludedIds), limit],
  );
};

/** The first `limit` cases of `view`, and apart from them the pinned ones, whatever the filters. */
export const readCaseList = async (session, { orgId, view, limit = CASE_PAGE_SIZE }) => {
  const pinnedIds = await listPinnedCaseIds(session, orgId);
  return {
    pinnedCases: await readCaseRows(session, pinnedIds),
    cases: await listFilteredCases(session, { orgId, view, excludedIds: pinnedIds, limit }),
  };
};

/** The first sync brings the open cases (`hasFirstBatch`), then the closed ones (`isComplete`). */
export const readCaseCacheState = async ({ database }, orgId) => {
  const marker = await readMarker(database, getFeedMarkerKey(orgId, "cases"));
  const rows = await database.all("SELECT 1 FROM case_index WHERE org_id = ? LIMIT 1", [orgId]);
  return {
    isEmpty: rows.length === 0,
    hasFirstBatch: marker !== null,
    isComplete: marker?.isBackfilled === true,
  };
};
