import { getCasePath } from "../../domain/paths.js";
import { removeMembership, saveMembership } from "../../scripts/provisioning/saveUser.js";
import { retryChange } from "../../src/services/queuedChanges.js";
import { readDocument } from "../../src/storage/documents.js";
import { readQueue } from "../../src/storage/queueRows.js";
import { getAdmin } from "../support/backend.js";
import { waitUntilSent } from "../support/session.js";
import { waitUntil } from "../support/waitUntil.js";
import { createSyncedPhone } from "./support/phone.js";

let phone, team, caseId, session;

const reconnect = async () => {
  phone.device.goOnline();
  await waitUntilSent(session);
};

beforeEach(async () => {
  phone = await createSyncedPhone();
  ({ team, caseId, session } = phone);
});

afterEach(() => phone.close());

test("a case closed while writes wait takes the note, and the edit stays on the phone", async () => {
  phone.device.goOffline();
  await phone.saveVitals({ placeOfDeath: "Mercy Hospice" }, { placeOfDeath: "Home" });
  await phone.saveNote("Family called");
  await team.director.apply({
    mutationType: "updateCase",
    caseId,
    changedFields: { status: "closed" },
    baseValues: { status: "active" },
  });

  await reconnect();

  expect(await phone.listServerNotes()).toEqual(["Family called"]);
  expect(await readQueue(session.database)).toMatchObject([
    {
      state: "failed",
      result: { reason: "case-closed" },
      mutation: { changedFields: { placeOfDeath: "Mercy Hospice" } },
    },
  ]);
});

describe("a user removed while a write waits", () => {
  const getMembership = () => ({ orgId: team.orgId, userId: team.staff.id });

  beforeEach(async () => {
    phone.device.goOffline();
    await phone.saveNote("Family called");
    await removeMembership(getAdmin(), getMembership());
    await reconnect();
    await waitUntil(async () => !(await readDocument(session.database, getCasePath(caseId))));
  });

  test("loses the cache and keeps the refused text", async () => {
    expect(await phone.listServerNotes()).toEqual([]);
    expect(await session.database.all("SELECT path FROM documents")).toEqual([
      { path: `users/${team.staff.id}` },
    ]);
    expect(await readQueue(session.database)).toMatchObject([
      { result: { reason: "not-member" }, mutation: { changedFields: { body: "Family called" } } },
    ]);
  });

  test("can send it after being added again", async () => {
    await saveMembership(getAdmin(), getMembership());

    await retryChange(session, (await readQueue(session.database))[0]);

    await waitUntilSent(session);
    expect(await phone.listServerNotes()).toEqual(["Family called"]);
  });
});
