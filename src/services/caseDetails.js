import {
  getCaseDetailMarkerKey,
  getLocalCaseMarkerKey,
  readMarker,
} from "../storage/syncMarkers.js";

/** Whether the phone holds the case's documents in `collection`, and whether older pages remain. */
export const readCaseDetailState = async ({ database }, caseId, collection) => {
  const marker = await readMarker(database, getCaseDetailMarkerKey(caseId, collection));
  const isLoaded = Boolean(marker ?? (await readMarker(database, getLocalCaseMarkerKey(caseId))));
  return { isLoaded, hasOlderPage: Boolean(marker?.nextPosition) };
};
