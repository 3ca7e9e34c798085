import { bytesToHex } from "@noble/hashes/utils.js";

import { createDatabase } from "./database.js";
import { DEVICE_MIGRATIONS, USER_MIGRATIONS } from "./migrations.js";

const KEY_BYTE_COUNT = 32;

const getDatabaseKey = async ({ secureStore, random, database }, name) => {
  const keyName = `databaseKey.${name}`;
  const storedKey = await secureStore.getItem(keyName);
  if (storedKey) return storedKey;

  // A file whose key is gone can never be read again, and would stop a new one from opening.
  await database.delete(name);
  const key = bytesToHex(random.getBytes(KEY_BYTE_COUNT));
  await secureStore.setItem(keyName, key);
  return key;
};

const openDatabase = async (adapters, name, migrations) => {
  const connection = await adapters.database.open(name, await getDatabaseKey(adapters, name));
  try {
    return await createDatabase(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }
};

export const openUserDatabase = (adapters, userId) =>
  openDatabase(adapters, `user-${userId}.db`, USER_MIGRATIONS);

/** Holds what stays with the phone across users. It holds no case data. */
export const openDeviceDatabase = (adapters) =>
  openDatabase(adapters, "device.db", DEVICE_MIGRATIONS);
