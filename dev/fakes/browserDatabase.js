import { Mutex } from "async-mutex";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

/** The database adapter on expo-sqlite's web build, which has no cipher and so takes no key. */
export const createBrowserDatabase = () => {
  // The worker initialises on first use, and fails when a second call arrives meanwhile.
  const mutex = new Mutex();
  return {
    open: async (name) => {
      const handle = await mutex.runExclusive(() =>
        openDatabaseAsync(name, { useNewConnection: true }),
      );
      return {
        exec: (sql) => handle.execAsync(sql),
        run: async (sql, params = []) => void (await handle.runAsync(sql, params)),
        all: (sql, params = []) => handle.getAllAsync(sql, params),
        close: () => handle.closeAsync(),
      };
    },
    delete: (name) => mutex.runExclusive(() => deleteDatabaseAsync(name)),
  };
};
