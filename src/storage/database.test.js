import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createNodeDatabase } from "../../dev/fakes/nodeDatabase.js";
import { createDatabase } from "./database.js";

const FIRST_MIGRATION = "CREATE TABLE entries (text TEXT)";
const SECOND_MIGRATION = "ALTER TABLE entries ADD COLUMN author TEXT";

let directory, connection;

const insertEntry = (executor) => executor.run("INSERT INTO entries (text) VALUES ('kept')");

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), "laurel-database-"));
  connection = await createNodeDatabase(directory).open("test.db", "ab".repeat(32));
});

afterEach(async () => {
  await connection.close();
  rmSync(directory, { recursive: true });
});

test("a later release applies only its new migrations, and keeps the rows", async () => {
  await insertEntry(await createDatabase(connection, [FIRST_MIGRATION]));

  const database = await createDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await database.all("SELECT * FROM entries")).toEqual([{ text: "kept", author: null }]);
});

test("a database from a later release is refused", async () => {
  await createDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(createDatabase(connection, [FIRST_MIGRATION])).rejects.toThrow("version 2");
});

test("a failed transaction does not undo a write made by another caller meanwhile", async () => {
  const database = await createDatabase(connection, [FIRST_MIGRATION]);
  const failingTransaction = database.runTransaction(async (transaction) => {
    await insertEntry(transaction);
    throw new Error("failure");
  });

  await Promise.allSettled([failingTransaction, insertEntry(database)]);

  expect(await database.all("SELECT * FROM entries")).toHaveLength(1);
});

test("subscribers hear nothing of a failed transaction", async () => {
  const database = await createDatabase(connection, [FIRST_MIGRATION]);
  const listener = jest.fn();
  database.subscribe(listener);

  const failingTransaction = database.runTransaction(async (transaction) => {
    transaction.recordChange({ collection: "cases" });
    throw new Error("failure");
  });

  await expect(failingTransaction).rejects.toThrow("failure");
  expect(listener).not.toHaveBeenCalled();
});
