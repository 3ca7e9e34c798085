import { readDetailState } from "../storage/syncMarkers.js";

export const readCaseDetailState = ({ database }, caseId, collection) =>
  readDetailState(database, caseId, collection);
