import { COLLECTIONS } from "../../domain/collections.js";
import { parsePath } from "../../domain/paths.js";
import { indexRecordUpdates, updateCaseIndex } from "./caseIndex.js";
import { replaceRows } from "./replaceRows.js";

// An entry is `{ path, server, pending }`: the server's document and the materialised copy,
// either of which may be null.

const toJson = (document) => document && JSON.stringify(document);

const toEntry = (row) => ({
  path: row.path,
  server: JSON.parse(row.server_data),
  pending: JSON.parse(row.pending_data),
});

const getCaseId = (document) => {
  const { collection, id } = parsePath(document.path);
  return collection === "cases" ? id : (document.caseId ?? null);
};

const toRow = ({ path, server, pending }) => {
  const document = pending ?? server;
  const { collection, id } = parsePath(path);
  const { openFilter, sortField } = COLLECTIONS[collection] ?? {};
  return {
    path,
    collection,
    org_id: collection === "organisations" ? id : (document.orgId ?? null),
    case_id: getCaseId(document),
    is_open: openFilter?.values.includes(document[openFilter.field]) ? 1 : 0,
    is_deleted: document.isDeleted ? 1 : 0,
    sort_at: document[sortField] ?? null,
    version: server?.version ?? null,
    server_data: toJson(server),
    pending_data: toJson(pending),
  };
};

export const readEntries = async (executor, paths) => {
  const rows = await executor.all(
    `SELECT path, server_data, pending_data FROM documents
     WHERE path IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(paths)],
  );
  return new Map(rows.map((row) => [row.path, toEntry(row)]));
};

export const readPendingEntries = async (executor) => {
  const rows = await executor.all(
    "SELECT path, server_data, pending_data FROM documents WHERE pending_data IS NOT NULL",
  );
  return new Map(rows.map((row) => [row.path, toEntry(row)]));
};

const recordChanges = (transaction, entry, previousEntry) => {
  const { collection } = parsePath(entry.path);
  // A tag can move between cases, which changes both.
  const documents = [entry, previousEntry].map((item) => item?.pending ?? item?.server);
  for (const caseId of new Set(documents.filter(Boolean).map(getCaseId))) {
    transaction.recordChange({ collection, caseId, path: entry.path });
  }
};

const isCase = ({ path }) => parsePath(path).collection === "cases";
const isCaseRecord = ({ path }) => COLLECTIONS[parsePath(path).collection]?.isCaseRecord;
const isListed = ({ server, pending }) =>
  Boolean(pending ?? server) && !(pending ?? server).isDeleted;

/** Deletes the row of an entry with neither document. `previousEntries` is keyed by path. */
export const writeEntries = async (transaction, entries, previousEntries) => {
  const storedEntries = entries.filter(({ server, pending }) => server || pending);
  await replaceRows(transaction, "documents", storedEntries.map(toRow));
  for (const { path } of entries.filter(({ server, pending }) => !server && !pending)) {
    await transaction.run("DELETE FROM documents WHERE path = ?", [path]);
  }

  const caseEntries = entries.filter(isCase);
  await updateCaseIndex(
    transaction,
    caseEntries.filter(isListed).map(({ server, pending }) => pending ?? server),
    caseEntries.filter((entry) => !isListed(entry)).map(({ path }) => parsePath(path).id),
  );
  await indexRecordUpdates(
    transaction,
    storedEntries
      .filter((entry) => isCase(entry) || isCaseRecord(entry))
      .map(({ server, pending }) => getCaseId(pending ?? server)),
  );
  for (const entry of entries) recordChanges(transaction, entry, previousEntries.get(entry.path));
};
