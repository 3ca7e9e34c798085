import { COLLECTIONS } from "../../domain/collections.js";
import { SYNC_MARKERS } from "./syncMarkers.js";

// Queued mutations and form drafts are not cache, and stay.
const CACHE_TABLES = ["documents", "case_index", "sync_markers"];

const recordErasure = (transaction) => {
  for (const collection of [...Object.keys(COLLECTIONS), "organisations", SYNC_MARKERS]) {
    transaction.recordChange({ collection });
  }
};

export const eraseOrganisationCache = async (transaction, orgId) => {
  for (const table of CACHE_TABLES) {
    await transaction.run(`DELETE FROM ${table} WHERE org_id = ?`, [orgId]);
  }
  recordErasure(transaction);
};

export const eraseCache = async (database) => {
  await database.runTransaction(async (transaction) => {
    for (const table of CACHE_TABLES) await transaction.run(`DELETE FROM ${table}`);
    recordErasure(transaction);
  });
  // The write-ahead log still holds the pages as they were.
  await database.all("PRAGMA wal_checkpoint(TRUNCATE)");
};
