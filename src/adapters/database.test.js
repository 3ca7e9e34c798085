import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { createDatabase } from "./database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const KEY_HEX = "ab".repeat(32);
let handle;

beforeEach(() => {
  jest.resetAllMocks();
  handle = {
    execAsync: jest.fn(),
    runAsync: jest.fn(),
    getAllAsync: jest.fn(),
    getFirstAsync: jest.fn().mockResolvedValue({ cipher_version: "4.7.0 community" }),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(handle);
});

test("sets the raw key before the first read", async () => {
  await createDatabase().open("user.db", KEY_HEX);

  expect(handle.execAsync).toHaveBeenCalledWith(`PRAGMA key = "x'${KEY_HEX}'"`);
  expect(handle.execAsync.mock.invocationCallOrder[0]).toBeLessThan(
    handle.getFirstAsync.mock.invocationCallOrder[0],
  );
});

test("does not reuse a cached connection", async () => {
  await createDatabase().open("user.db", KEY_HEX);

  expect(openDatabaseAsync).toHaveBeenCalledWith("user.db", { useNewConnection: true });
});

test("refuses a build without SQLCipher", async () => {
  handle.getFirstAsync.mockResolvedValue(null);

  await expect(createDatabase().open("user.db", KEY_HEX)).rejects.toThrow("useSQLCipher");
});

test("closes the file when the key is wrong", async () => {
  handle.getFirstAsync
    .mockResolvedValueOnce({ cipher_version: "4.7.0 community" })
    .mockRejectedValueOnce(new Error("file is not a database"));

  await expect(createDatabase().open("user.db", KEY_HEX)).rejects.toThrow("not a database");
  expect(handle.closeAsync).toHaveBeenCalledTimes(1);
});

test.each(["", "ab".repeat(31), "zz".repeat(32), null])("refuses the key %p", async (keyHex) => {
  await expect(createDatabase().open("user.db", keyHex)).rejects.toThrow("64 hexadecimal digits");
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

test("binds the parameters of a write", async () => {
  const connection = await createDatabase().open("user.db", KEY_HEX);

  await connection.run("DELETE FROM notes WHERE id = ?", ["note-1"]);

  expect(handle.runAsync).toHaveBeenCalledWith("DELETE FROM notes WHERE id = ?", ["note-1"]);
});

test("returns the rows of a query", async () => {
  handle.getAllAsync.mockResolvedValue([{ id: "note-1" }]);
  const connection = await createDatabase().open("user.db", KEY_HEX);

  expect(await connection.all("SELECT id FROM notes")).toEqual([{ id: "note-1" }]);
});

test("deletes the journals with the database", async () => {
  await createDatabase().delete("user.db");

  expect(deleteDatabaseAsync.mock.calls.flat()).toEqual([
    "user.db",
    "user.db-wal",
    "user.db-shm",
    "user.db-journal",
  ]);
});

test("deleting a missing database succeeds", async () => {
  deleteDatabaseAsync.mockRejectedValue(new Error("Database 'user.db' not found"));

  await expect(createDatabase().delete("user.db")).resolves.toBeUndefined();
});

test("deleting an open database fails", async () => {
  deleteDatabaseAsync.mockRejectedValue(
    new Error("Unable to delete database 'user.db' that is currently open."),
  );

  await expect(createDatabase().delete("user.db")).rejects.toThrow("currently open");
});
