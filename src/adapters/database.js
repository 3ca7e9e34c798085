import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const KEY_PATTERN = /^[0-9a-f]{64}$/i;
// deleteDatabaseAsync removes one file and would leave the journals of a killed process behind.
const FILE_SUFFIXES = ["", "-wal", "-shm", "-journal"];

const applyKey = async (handle, keyHex) => {
  // PRAGMA takes no bound parameter. The x'…' form is a raw key, which skips key derivation.
  await handle.execAsync(`PRAGMA key = "x'${keyHex}'"`);
  // Plain SQLite ignores PRAGMA key and would store everything unencrypted.
  const versionRow = await handle.getFirstAsync("PRAGMA cipher_version");
  if (!versionRow?.cipher_version) {
    throw new Error("PRAGMA cipher_version is empty: build expo-sqlite with useSQLCipher: true");
  }
  // A wrong key fails at the first read, not at PRAGMA key.
  await handle.getFirstAsync("SELECT count(*) FROM sqlite_master");
};

const deleteFileIfPresent = async (fileName) => {
  try {
    await deleteDatabaseAsync(fileName);
  } catch (error) {
    // iOS gives a missing file and an open database the same error code.
    if (!error.message.includes("not found")) throw error;
  }
};

export const createDatabase = () => ({
  open: async (name, keyHex) => {
    if (!KEY_PATTERN.test(keyHex)) throw new Error("keyHex must be 64 hexadecimal digits");
    // A cached connection would already be keyed, and so accept any key.
    const handle = await openDatabaseAsync(name, { useNewConnection: true });
    try {
      await applyKey(handle, keyHex);
    } catch (error) {
      await handle.closeAsync();
      throw error;
    }
    return {
      exec: (sql) => handle.execAsync(sql),
      run: async (sql, params = []) => {
        await handle.runAsync(sql, params);
      },
      all: (sql, params = []) => handle.getAllAsync(sql, params),
      close: () => handle.closeAsync(),
    };
  },
  delete: async (name) => {
    for (const suffix of FILE_SUFFIXES) await deleteFileIfPresent(name + suffix);
  },
});
