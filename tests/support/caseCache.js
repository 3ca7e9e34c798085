import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createFakeAdapters } from "../../dev/fakes/index.js";
import { createNodeDatabase } from "../../dev/fakes/nodeDatabase.js";
import { getOrganisationPath, getUserPath } from "../../domain/paths.js";
import { openUserDatabase } from "../../src/storage/openDatabase.js";
import { createServerClock } from "../../src/sync/serverClock.js";
import { replaceDocument, storeDocuments } from "../../src/sync/serverDocuments.js";
import { createWriteQueue } from "../../src/sync/writeQueue.js";
import { createCaseSummary } from "./sampleCases.js";

export const ORG_ID = "alder-creek";
export const USER_ID = "dana";

const cleanups = [];

afterEach(() => Promise.all(cleanups.splice(0).map((cleanup) => cleanup())));

/** A session on real SQLite and without a server. `store` caches documents as a listener would. */
export const openCaseCache = async () => {
  const directory = mkdtempSync(join(tmpdir(), "laurel-cache-"));
  const adapters = { ...createFakeAdapters(), database: createNodeDatabase(directory) };
  const database = await openUserDatabase(adapters, USER_ID);
  const serverClock = await createServerClock(database, adapters.clock);
  cleanups.push(async () => {
    await database.close();
    rmSync(directory, { recursive: true });
  });

  await database.runTransaction(async (transaction) => {
    await replaceDocument(transaction, { path: getOrganisationPath(ORG_ID), id: ORG_ID });
    await replaceDocument(transaction, { path: getUserPath(USER_ID), id: USER_ID });
  });

  const store = (documents) =>
    database.runTransaction((transaction) => storeDocuments(transaction, documents));
  const storeCases = (fieldsById) =>
    store(Object.entries(fieldsById).map(([id, fields]) => createCaseSummary(ORG_ID, id, fields)));
  const queue = createWriteQueue({ database, userId: USER_ID, adapters, serverClock });
  const session = { userId: USER_ID, database, queue, getTime: serverClock.now };
  return { session, store, storeCases };
};

export const getIds = (documents) => documents.map(({ id }) => id);
