// Reads of the materialised documents: the server's copy with queued mutations applied. Such a
// document has `syncState` "waiting" or "failed" while a mutation affects it.

/** `sql` selects the `data` column of `documents`. */
export const queryDocuments = async (executor, sql, params) =>
  (await executor.all(sql, params)).map(({ data }) => JSON.parse(data));

/** Returns null when the document is not cached. A tombstone is returned with `isDeleted`. */
export const readDocument = async (executor, path) => {
  const [document] = await queryDocuments(executor, "SELECT data FROM documents WHERE path = ?", [
    path,
  ]);
  return document ?? null;
};

/** The cached documents among `paths`, in no particular order. */
export const readDocuments = (executor, paths) =>
  queryDocuments(
    executor,
    "SELECT data FROM documents WHERE path IN (SELECT value FROM json_each(?))",
    [JSON.stringify([...new Set(paths)])],
  );

/** A case's documents in one collection, newest first. */
export const listCaseDocuments = (executor, caseId, collection, limit = -1) =>
  queryDocuments(
    executor,
    `SELECT data FROM documents WHERE case_id = ? AND collection = ? AND NOT is_deleted
     ORDER BY sort_at DESC LIMIT ?`,
    [caseId, collection, limit],
  );

export const listOrganisationDocuments = (executor, orgId, collection) =>
  queryDocuments(
    executor,
    "SELECT data FROM documents WHERE org_id = ? AND collection = ? AND NOT is_deleted",
    [orgId, collection],
  );

/** The documents that match the collection's `openFilter`, newest first. */
export const listOpenDocuments = (executor, orgId, collection) =>
  queryDocuments(
    executor,
    `SELECT data FROM documents
     WHERE org_id = ? AND collection = ? AND is_open = 1 AND NOT is_deleted ORDER BY sort_at DESC`,
    [orgId, collection],
  );

export const listCachedOrganisations = (executor) =>
  queryDocuments(
    executor,
    // A range on the primary key: "0" is the character after "/".
    `SELECT data FROM documents
     WHERE path > 'organisations/' AND path < 'organisations0' AND collection = 'organisations'`,
  );
