import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { readDraft } from "../../src/services/drafts.js";
import { readQueue } from "../../src/storage/queueRows.js";
import { createOrganisation, createUser, getAdmin } from "../support/backend.js";
import { createDevice } from "../support/device.js";
import { listServerDocuments, readServerDocument } from "../support/mutations.js";
import { createSession, startSession, waitUntilSent } from "../support/session.js";

const FIXTURE_FILE = "tests/faults/fixtures/userDatabase.v1.sql";
const KEY_HEX = "ab".repeat(32);
const SHARED_MUTATION_COUNT = 28;

let orgId, user, runId, caseId, device, session;

const installFixture = async ({ database, secureStore }) => {
  const name = `user-${user.id}.db`;
  await secureStore.setItem(`databaseKey.${name}`, KEY_HEX);
  const connection = await database.open(name, KEY_HEX);
  const sql = readFileSync(FIXTURE_FILE, "utf8")
    .replaceAll("ORG_ID", orgId)
    .replaceAll("USER_ID", user.id)
    .replaceAll("RUN_ID", runId);
  await connection.exec(`BEGIN; ${sql} COMMIT`);
  await connection.close();
};

const createNotification = (path) => {
  const now = new Date();
  const fields = { orgId, userId: user.id, kind: "task", read: false, version: 1 };
  return getAdmin()
    .firestore.doc(path)
    .set({ ...fields, createdAt: now, updatedAt: now });
};

beforeEach(async () => {
  orgId = (await createOrganisation()).id;
  user = await createUser({ orgIds: [orgId] });
  runId = randomUUID();
  caseId = `${runId}-case`;
  device = await createDevice();
  await installFixture(device.adapters);
  session = await createSession(device, user);
});

afterEach(async () => {
  await session.close();
  await device.close();
});

test("the server applies every mutation of a version 1 queue", async () => {
  const notificationPath = `notifications/${runId}-notification`;
  await createNotification(notificationPath);

  await startSession(session, user);

  await waitUntilSent(session);
  expect(await readQueue(session.database)).toEqual([]);
  const auditEvents = await Promise.all(
    [caseId, `${runId}-other`].map((id) => listServerDocuments(`cases/${id}/auditEvents`)),
  );
  expect(auditEvents.flat()).toHaveLength(SHARED_MUTATION_COUNT);
  expect(await readServerDocument(`cases/${caseId}/notes/${runId}-note`)).toMatchObject({
    body: "Family called\n\nThey arrive at noon",
  });
  expect(await readServerDocument(notificationPath)).toMatchObject({ read: true });
});

test("a version 1 draft can be read", async () => {
  expect(await readDraft(session, `${orgId}/vitals/${caseId}`)).toEqual({
    causeOfDeath: { input: "Heart failure", baseValues: { causeOfDeath: null } },
  });
});
