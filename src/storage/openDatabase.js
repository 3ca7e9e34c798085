import { bytesToHex } from "@noble/hashes/utils.js";

import { createDatabase } from "./database.js";
import { DEVICE_MIGRATIONS, USER_MIGRATIONS } from "./migrations.js";

const KEY_BYTE_COUNT = 32;
const DEVICE_DATABASE_NAME = "device.db";

const getKeyName = (name) => `databaseKey.${name}`;

const generateKey = (random) => bytesToHex(random.getBytes(KEY_BYTE_COUNT));

const getDatabaseKey = async ({ secureStore, random, database }, name) => {
  const keyName = getKeyName(name);
  const storedKey = await secureStore.getItem(keyName);
  if (storedKey) return storedKey;

  // A file whose key is gone can never be read again, and would stop a new one from opening.
  await database.delete(name);
  const key = generateKey(random);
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
  openDatabase(adapters, DEVICE_DATABASE_NAME, DEVICE_MIGRATIONS);

/** True when the device database exists without its key, as after restoring a backup. */
export const isDeviceKeyLost = async ({ secureStore, random, database }) => {
  if (await secureStore.getItem(getKeyName(DEVICE_DATABASE_NAME))) return false;
  // Only an existing file refuses a new key.
  return database.open(DEVICE_DATABASE_NAME, generateKey(random)).then(
    (connection) => connection.close().then(() => false),
    () => true,
  );
};
