import { getHandler } from "../../domain/mutations/registry.js";
import { queryDocuments } from "../storage/documents.js";
import { getCaseDetailMarkerKey, readMarker } from "../storage/syncMarkers.js";

export const AUDIT_EVENTS = "auditEvents";

/** A number that changes whenever the server's copy of any part of the case does. */
export const readCaseRevision = async ({ database }, caseId) => {
  const [{ revision }] = await database.all(
    "SELECT total(version) AS revision FROM documents WHERE case_id = ? AND collection != ?",
    [caseId, AUDIT_EVENTS],
  );
  return revision;
};

// New case saves several changes with one time, and the creation precedes the others.
const listEvents = (database, caseId, limit) =>
  queryDocuments(
    database,
    `SELECT data FROM documents WHERE case_id = ? AND collection = ?
     ORDER BY sort_at DESC, json_extract(data, '$.mutationType') = 'createCase', path DESC LIMIT ?`,
    [caseId, AUDIT_EVENTS, limit],
  );

/** Adds `subject`, the title of the task or the name of the contact that an event concerns. */
const addSubjects = async (database, caseId, events) => {
  const documents = await queryDocuments(
    database,
    "SELECT data FROM documents WHERE case_id = ? AND collection IN ('tasks', 'family')",
    [caseId],
  );
  const subjectsByPath = new Map(documents.map(({ path, title, name }) => [path, title ?? name]));
  return events.map((event) => ({
    ...event,
    subject: subjectsByPath.get(getHandler(event)?.getPath(event)) ?? null,
  }));
};

// Fetching the first page again restarts the paging, so cached events beyond `nextPosition` are
// from an earlier visit and may have gaps between them.
const countContiguousEvents = async (database, caseId, nextPosition) => {
  const oldestTime = nextPosition
    ? nextPosition.seconds * 1000 + Math.floor(nextPosition.nanoseconds / 1e6)
    : 0;
  const [{ eventCount }] = await database.all(
    `SELECT count(*) AS eventCount FROM documents
     WHERE case_id = ? AND collection = ? AND sort_at >= ?`,
    [caseId, AUDIT_EVENTS, oldestTime],
  );
  return eventCount;
};

/**
 * The newest `limit` cached events, or null before the first fetch. The first `contiguousCount`
 * cached events have no gap; `hasOlderPage` says whether the server has more.
 */
export const readHistory = async ({ database }, caseId, limit) => {
  const marker = await readMarker(database, getCaseDetailMarkerKey(caseId, AUDIT_EVENTS));
  if (!marker) return null;
  return {
    events: await addSubjects(database, caseId, await listEvents(database, caseId, limit)),
    contiguousCount: await countContiguousEvents(database, caseId, marker.nextPosition),
    hasOlderPage: Boolean(marker.nextPosition),
  };
};
