// The entry of a device's child process. It runs the app's services and sync engine, and answers
// each `{ method, args }` from deviceProcess.js with `{ result }` or `{ error }`.
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { createFakeAdapters } from "../../../dev/fakes/index.js";
import { createNodeDatabase } from "../../../dev/fakes/nodeDatabase.js";
import { createFakeSecureStore } from "../../../dev/fakes/secureStore.js";
import { getCaseRecordPath } from "../../../domain/paths.js";
import { saveCaseRecord } from "../../../src/services/caseRecords.js";
import { appendToNote } from "../../../src/services/notes.js";
import { listQueuedChanges, resolveConflict } from "../../../src/services/queuedChanges.js";
import { queryDocuments, readDocument } from "../../../src/storage/documents.js";
import { readMarker } from "../../../src/storage/syncMarkers.js";
import { createSession, startSession, waitUntilLive } from "../../support/session.js";
import "./restartCorruptStreams.js";

let adapters, session, user, orgId;

// The database key must outlast the process.
const createFileStorage = (directory) => ({
  getItem: (key) => {
    const file = path.join(directory, key);
    return existsSync(file) ? readFileSync(file, "utf8") : null;
  },
  setItem: (key, value) => writeFileSync(path.join(directory, key), value),
});

const methods = {
  launch: async (options) => {
    ({ user, orgId } = options);
    adapters = {
      ...createFakeAdapters(),
      database: createNodeDatabase(options.directory),
      secureStore: createFakeSecureStore(createFileStorage(options.directory)),
    };
    session = await createSession({ adapters, firebaseConfig: options.firebaseConfig }, user);
  },

  // Firebase Auth's Node build stores no token, so each process signs in when it is first online.
  goOnline: async () => {
    adapters.connectivity.setOnline(true);
    if (!session.getFirebase().auth.currentUser) await startSession(session, user);
  },

  goOffline: () => adapters.connectivity.setOnline(false),

  waitUntilLive: () => waitUntilLive(session, orgId),

  enqueue: (change) => session.queue.enqueue({ orgId, ...change }),

  /** Returns the value that the form showed. */
  editVitals: async ({ caseId, field, value }) => {
    const vitals = await readDocument(session.database, getCaseRecordPath(caseId, "vitals"));
    const baseValue = vitals[field] ?? null;
    await saveCaseRecord(session, {
      orgId,
      caseId,
      collection: "vitals",
      changedFields: { [field]: value },
      baseValues: { [field]: baseValue },
    });
    return baseValue;
  },

  appendToNote: (note, body) => appendToNote(session, { orgId, ...note }, { body }),

  listQueuedChanges: () => listQueuedChanges(session),

  resolveConflict: (entry, isKept) =>
    resolveConflict(session, entry, isKept ? entry.result.conflicts : []),

  discard: (mutationId) => session.queue.discard(mutationId),

  readMarker: (key) => readMarker(session.database, key),

  /** The documents as the screens see them. */
  listDocuments: (collections) =>
    queryDocuments(
      session.database,
      "SELECT data FROM documents WHERE collection IN (SELECT value FROM json_each(?))",
      [JSON.stringify(collections)],
    ),
};

process.on("disconnect", () => process.exit());
process.on("message", async ({ method, args }) => {
  try {
    process.send({ result: await methods[method](...args) });
  } catch (error) {
    process.send({ error: error.stack });
  }
});
