import { MAX_NOTE_LENGTH } from "../../domain/limits.js";
import { getCasePath, getCaseRecordPath } from "../../domain/paths.js";
import { readDocument } from "../../src/storage/documents.js";
import { readQueue } from "../../src/storage/queueRows.js";
import { openSession, waitUntilLive, waitUntilSent } from "../support/session.js";
import { waitUntil } from "../support/waitUntil.js";
import { fillDisk, freeDisk } from "./support/disk.js";
import { createSyncedPhone, waitForSyncError } from "./support/phone.js";

const LONG_TEXT = "a".repeat(MAX_NOTE_LENGTH);

let phone;

beforeEach(async () => {
  phone = await createSyncedPhone();
});

afterEach(() => phone.close());

describe("on a full disk", () => {
  test("a save is refused and leaves nothing behind", async () => {
    const { database } = phone.session;
    await fillDisk(database);

    await expect(phone.saveNote(LONG_TEXT)).rejects.toMatchObject({ code: "SQLITE_FULL" });

    expect(await readQueue(database)).toEqual([]);
    expect(await database.all("SELECT 1 FROM documents WHERE pending_data NOT NULL")).toEqual([]);
  });

  test("an earlier save still arrives once", async () => {
    phone.device.goOffline();
    await phone.saveNote(LONG_TEXT);
    await fillDisk(phone.session.database);

    phone.device.goOnline();
    await waitUntil(async () => (await phone.listServerNotes()).length > 0);
    await freeDisk(phone.session.database);

    await waitUntilSent(phone.session);
    expect(await readQueue(phone.session.database)).toEqual([]);
    expect(await phone.listServerNotes()).toEqual([LONG_TEXT]);
  });

  test("a coworker's note is stored once there is space", async () => {
    const { session, team, caseId } = phone;
    await fillDisk(session.database);
    const failure = waitForSyncError(session, "SQLITE_FULL");
    await team.director.apply({
      mutationType: "createNote",
      caseId,
      documentId: "long",
      changedFields: { body: LONG_TEXT },
    });
    await failure;

    await freeDisk(session.database);

    const notePath = `${getCasePath(caseId)}/notes/long`;
    const note = await waitUntil(() => readDocument(session.database, notePath));
    expect(note.body).toBe(LONG_TEXT);
  });
});

test("without its key the database is replaced, and fills from the server", async () => {
  const { device, team, caseId } = phone;
  await phone.session.close();
  await device.adapters.secureStore.deleteItem(`databaseKey.user-${team.staff.id}.db`);

  phone.session = await openSession(device, team.staff);

  const { database } = phone.session;
  expect(await readDocument(database, getCasePath(caseId))).toBeNull();
  await waitUntilLive(phone.session, team.orgId);
  expect(await readDocument(database, getCaseRecordPath(caseId, "vitals"))).toMatchObject({
    placeOfDeath: "Home",
  });
});

test("a secure store that fails to answer leaves the database and its queue intact", async () => {
  const { device, team } = phone;
  device.goOffline();
  await phone.saveNote("Family called");
  await phone.session.close();
  device.goOnline();
  jest.spyOn(device.adapters.secureStore, "getItem").mockRejectedValueOnce(new Error("locked"));
  await expect(openSession(device, team.staff)).rejects.toThrow("locked");

  phone.session = await openSession(device, team.staff);

  await waitUntilSent(phone.session);
  expect(await phone.listServerNotes()).toEqual(["Family called"]);
});
