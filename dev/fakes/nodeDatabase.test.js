import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createNodeDatabase } from "./nodeDatabase.js";

const KEY_HEX = "ab".repeat(32);
let directory;
let database;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "laurel-"));
  database = createNodeDatabase(directory);
  const connection = await database.open("user.db", KEY_HEX);
  await connection.exec("CREATE TABLE cases (name TEXT)");
  await connection.run("INSERT INTO cases VALUES (?)", ["Whitfield"]);
  await connection.close();
});

afterEach(() => rm(directory, { recursive: true }));

test("reads its rows again with the same key", async () => {
  const connection = await database.open("user.db", KEY_HEX);

  const rows = await connection.all("SELECT name FROM cases");
  await connection.close();

  expect(rows).toEqual([{ name: "Whitfield" }]);
});

test("stores no readable text", async () => {
  expect(await readFile(path.join(directory, "user.db"), "latin1")).not.toContain("Whitfield");
});

test("refuses another key", async () => {
  await expect(database.open("user.db", "cd".repeat(32))).rejects.toMatchObject({
    code: "SQLITE_NOTADB",
  });
});

test("delete leaves no file", async () => {
  await database.delete("user.db");

  expect(await readdir(directory)).toEqual([]);
});
