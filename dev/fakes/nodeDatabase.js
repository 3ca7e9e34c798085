import { mkdir, rm } from "node:fs/promises";
import path from "node:path";
import Database from "better-sqlite3-multiple-ciphers";

const KEY_PATTERN = /^[0-9a-f]{64}$/i;
const FILE_SUFFIXES = ["", "-wal", "-shm", "-journal"];

// expo-sqlite binds booleans and whole numbers as INTEGER and undefined as NULL. better-sqlite3
// refuses booleans and binds every number as REAL, which would store 1 in a TEXT column as "1.0".
const convertParameter = (value) => {
  if (typeof value === "boolean" || Number.isSafeInteger(value)) return BigInt(value);
  return value ?? null;
};

const createConnection = (handle) => {
  const statementsBySql = new Map();

  const executeStatement = (sql, params) => {
    if (!statementsBySql.has(sql)) statementsBySql.set(sql, handle.prepare(sql));
    const statement = statementsBySql.get(sql);
    const values = params.map(convertParameter);
    if (statement.reader) return statement.all(values);
    statement.run(values);
    return [];
  };

  return {
    exec: async (sql) => void handle.exec(sql),
    run: async (sql, params = []) => void executeStatement(sql, params),
    // Under Jest the native rows belong to another realm, where toStrictEqual would reject them.
    all: async (sql, params = []) =>
      Array.from(executeStatement(sql, params), (row) => ({ ...row })),
    close: async () => void handle.close(),
  };
};

/** The database adapter on files in `directory`, encrypted in SQLCipher's format. */
export const createNodeDatabase = (directory) => ({
  open: async (name, keyHex) => {
    if (!KEY_PATTERN.test(keyHex)) throw new Error("keyHex must be 64 hexadecimal digits");
    await mkdir(directory, { recursive: true });
    const handle = new Database(path.join(directory, name));
    try {
      handle.pragma("cipher = 'sqlcipher'");
      handle.pragma("legacy = 4");
      handle.pragma(`key = "x'${keyHex}'"`);
      // A wrong key fails at the first read, not at PRAGMA key.
      handle.exec("SELECT count(*) FROM sqlite_master");
    } catch (error) {
      handle.close();
      throw error;
    }
    return createConnection(handle);
  },
  delete: async (name) => {
    for (const suffix of FILE_SUFFIXES) {
      await rm(path.join(directory, name + suffix), { force: true });
    }
  },
});
