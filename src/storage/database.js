import { Mutex } from "async-mutex";
import mitt from "mitt";

const DISK_FULL_MESSAGE = "The phone’s storage is full. Free some space, then save again.";

// SQLite's text for SQLITE_FULL. expo-sqlite gives all its errors one code.
const isDiskFull = (error) => /database or disk is full/.test(error.message);

const migrate = async (connection, migrations) => {
  const [{ user_version: version }] = await connection.all("PRAGMA user_version");
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than supported ${migrations.length}`);
  }
  for (let index = version; index < migrations.length; index += 1) {
    await connection.exec(
      `BEGIN; ${migrations[index]}; PRAGMA user_version = ${index + 1}; COMMIT`,
    );
  }
};

const rollBack = async (connection) => {
  try {
    await connection.exec("ROLLBACK");
  } catch (error) {
    // SQLite has already rolled back after a full disk or an I/O error.
    if (!/no transaction is active/.test(error.message)) throw error;
  }
};

/**
 * One connection behind a mutex, so that no query joins another caller's transaction. Functions
 * that only read take an `executor`: the database or a transaction.
 *
 * A change is `{ collection, caseId?, path? }`. Subscribers get a transaction's changes after
 * it commits.
 */
export const createDatabase = async (connection, migrations) => {
  // synchronous=FULL: a confirmed save survives power loss. secure_delete: erased rows leave no
  // readable pages. cache_size (KiB): the search index stays decrypted in memory.
  await connection.exec(
    `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
     PRAGMA secure_delete = ON; PRAGMA cache_size = -8192`,
  );
  await migrate(connection, migrations);

  const mutex = new Mutex();
  const events = mitt();

  const runTransaction = async (work) => {
    const changes = [];
    const result = await mutex.runExclusive(async () => {
      await connection.exec("BEGIN IMMEDIATE");
      try {
        const value = await work({
          all: (sql, params) => connection.all(sql, params),
          run: (sql, params) => connection.run(sql, params),
          recordChange: (change) => changes.push(change),
        });
        await connection.exec("COMMIT");
        return value;
      } catch (error) {
        await rollBack(connection);
        if (isDiskFull(error)) error.userMessage = DISK_FULL_MESSAGE;
        throw error;
      }
    });
    if (changes.length > 0) events.emit("change", changes);
    return result;
  };

  return {
    all: (sql, params) => mutex.runExclusive(() => connection.all(sql, params)),
    run: (sql, params) => mutex.runExclusive(() => connection.run(sql, params)),
    runTransaction,
    subscribe: (listener) => {
      events.on("change", listener);
      return () => events.off("change", listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
};
