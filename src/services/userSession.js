import { deleteValue, readValue, writeValue } from "../storage/keyValues.js";
import { openUserDatabase } from "../storage/openDatabase.js";
import { createFirebaseClient } from "../sync/firebaseClient.js";
import { createServerClock } from "../sync/serverClock.js";
import { createSyncEngine } from "../sync/syncEngine.js";
import { createWriteQueue } from "../sync/writeQueue.js";

const APP_NAME_KEY = "firebaseAppName";

// Firebase Auth keys its stored token by app name, so the name must outlast a relaunch.
const getFirebaseAppName = async (database, random) => {
  const storedName = await readValue(database, APP_NAME_KEY);
  if (storedName) return storedName;
  const name = random.createId();
  await writeValue(database, APP_NAME_KEY, name);
  return name;
};

// A request that Auth began can finish after the session has closed, and must then store nothing.
const createAuthStorage = (database, isClosed) => ({
  getItem: async (key) => (isClosed() ? null : readValue(database, `auth/${key}`)),
  setItem: async (key, value) => {
    if (!isClosed()) await writeValue(database, `auth/${key}`, value);
  },
  removeItem: async (key) => {
    if (!isClosed()) await deleteValue(database, `auth/${key}`);
  },
});

/**
 * Opens one user's database, queue and sync engine. It uses no network and creates no Firebase
 * client, so the first screen can render at once; `sync.start()` does both.
 */
export const createUserSession = async ({ adapters, firebaseConfig, userId }) => {
  const database = await openUserDatabase(adapters, userId);
  const name = await getFirebaseAppName(database, adapters.random);
  const serverClock = await createServerClock(database, adapters.clock);

  let firebase = null;
  let isClosed = false;
  const getFirebase = () => {
    firebase ??= createFirebaseClient({
      firebaseConfig,
      name,
      persistence: adapters.createAuthPersistence(createAuthStorage(database, () => isClosed)),
    });
    return firebase;
  };

  const queue = createWriteQueue({ database, userId, adapters, serverClock });
  const sync = createSyncEngine({ adapters, database, queue, serverClock, userId, getFirebase });

  return {
    userId,
    database,
    queue,
    sync,
    getFirebase,
    createId: adapters.random.createId,
    getTime: serverClock.now,
    close: async () => {
      sync.stop();
      await firebase?.close();
      isClosed = true;
      await database.close();
    },
  };
};
