import { openUserDatabase } from "../../storage/openDatabase.js";
import { readValue, writeValue } from "../../storage/keyValues.js";
import { countQueueEntries } from "../../storage/queueRows.js";
import { createObservable } from "../../sync/observable.js";
import { createUserSession } from "../userSession.js";
import { watchToken } from "./tokenWatcher.js";

// `{ [userId]: { hasToken, unsentCount } }` for users who are signed out and left something behind.
const ENTRIES_KEY = "outboxEntries";

export const countUnsentChanges = async (database) => {
  const { waiting, conflict, failed } = await countQueueEntries(database);
  return waiting + conflict + failed;
};

const sumUnsentCounts = (entries) => entries.reduce((sum, entry) => sum + entry.unsentCount, 0);

/**
 * Sends the queues of signed-out users, each under its author's token, and then deletes that token.
 * `state` is an observable `{ sendingCount, heldCount }`; held changes wait for their author.
 * Callers run every method inside `runTransition`, so that no user ever has two open sessions.
 */
export const createOutbox = async ({ adapters, firebaseConfig, deviceDatabase, runTransition }) => {
  const state = createObservable({ sendingCount: 0, heldCount: 0 });
  const entries = new Map(Object.entries((await readValue(deviceDatabase, ENTRIES_KEY)) ?? {}));
  const sendersByUserId = new Map();

  const publishCounts = () => {
    const values = [...entries.values()];
    state.update({
      sendingCount: sumUnsentCounts(values.filter(({ hasToken }) => hasToken)),
      heldCount: sumUnsentCounts(values.filter(({ hasToken }) => !hasToken)),
    });
  };

  const saveEntries = async () => {
    await writeValue(deviceDatabase, ENTRIES_KEY, Object.fromEntries(entries));
    publishCounts();
  };

  const stopSending = async (userId) => {
    const sender = sendersByUserId.get(userId);
    sendersByUserId.delete(userId);
    sender?.tokenWatcher.stop();
    await sender?.session.close();
  };

  const deleteToken = async (userId) => {
    const database = await openUserDatabase(adapters, userId);
    try {
      await database.run("DELETE FROM key_values WHERE key LIKE 'auth/%'");
      const unsentCount = await countUnsentChanges(database);
      if (unsentCount > 0) entries.set(userId, { hasToken: false, unsentCount });
      else entries.delete(userId);
    } finally {
      await database.close();
    }
    await saveEntries();
  };

  const startSending = async (userId) => {
    const session = await createUserSession({ adapters, firebaseConfig, userId });
    if ((await countQueueEntries(session.database)).waiting === 0) {
      await session.close();
      await deleteToken(userId);
      return;
    }
    const finishSending = () =>
      runTransition(async () => {
        if (sendersByUserId.get(userId)?.session !== session) return;
        await stopSending(userId);
        await deleteToken(userId);
      });
    sendersByUserId.set(userId, { session, tokenWatcher: watchToken(session, finishSending) });
    session.sync.startSending().then(finishSending);
  };

  return {
    state,

    /** Records a user who is about to be signed out. `sendAll` starts the sending. */
    addUser: (userId, unsentCount) => {
      entries.set(userId, { hasToken: true, unsentCount });
      return saveEntries();
    },

    /** Gives the queue back to a user who is signing in. */
    removeUser: async (userId) => {
      await stopSending(userId);
      entries.delete(userId);
      await saveEntries();
    },

    sendAll: async () => {
      publishCounts();
      for (const [userId, { hasToken }] of [...entries]) {
        if (sendersByUserId.has(userId)) sendersByUserId.get(userId).session.sync.resume();
        else if (hasToken) await startSending(userId);
      }
    },

    stopSending,

    close: async () => {
      for (const userId of [...sendersByUserId.keys()]) await stopSending(userId);
    },
  };
};
