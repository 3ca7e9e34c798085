import { replaceRows } from "./replaceRows.js";

// A marker records how far something has been fetched. It commits with the rows that it covers.

export const SYNC_MARKERS = "syncMarkers";

export const getFeedMarkerKey = (orgId, collection) => `feed/${orgId}/${collection}`;

export const getCaseDetailMarkerKey = (caseId, collection) => `case/${caseId}/${collection}`;

/** Marks a case opened on this phone, whose details are complete before any fetch. */
export const getLocalCaseMarkerKey = (caseId) => `localCase/${caseId}`;

export const readMarker = async (executor, key) => {
  const [row] = await executor.all("SELECT value FROM sync_markers WHERE key = ?", [key]);
  return row ? JSON.parse(row.value) : null;
};

export const writeMarkers = (transaction, markers) =>
  replaceRows(
    transaction,
    "sync_markers",
    markers.map(({ key, orgId, value }) => ({ key, org_id: orgId, value: JSON.stringify(value) })),
  );

export const writeMarker = (transaction, marker) => writeMarkers(transaction, [marker]);

/** Whether the phone holds the case's documents in `collection`, and whether older pages remain. */
export const readDetailState = async (executor, caseId, collection) => {
  const marker = await readMarker(executor, getCaseDetailMarkerKey(caseId, collection));
  const isLoaded = Boolean(marker ?? (await readMarker(executor, getLocalCaseMarkerKey(caseId))));
  return { isLoaded, hasOlderPage: Boolean(marker?.nextPosition) };
};
